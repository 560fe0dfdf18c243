const region = document.body.appendChild(document.createElement('div'));
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text) {
  region.textContent = text;
}

/** A browser speaks the roles `alert` and `status` by itself. */
export function announceLiveRegion() {}
