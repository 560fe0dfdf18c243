/** Whether animations can run off the JavaScript thread. */
export const NATIVE_DRIVER = true;
