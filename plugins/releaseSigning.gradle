// Gradle reads the key from the environment as it builds, so no secret reaches a generated file.

def setting = { name -> System.getenv(name) ?: null }
def required = ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS']
def missing = required.findAll { !setting(it) }
def signing = null
def problem = null

if (setting('ANDROID_USE_DEBUG_KEY') == '1') {
    if (missing == required) signing = android.signingConfigs.debug
    else problem = "ANDROID_USE_DEBUG_KEY is set, and so is ${(required - missing).join(', ')}. Unset one or the other."
} else if (missing) {
    problem = "A release needs your own signing key. Set ${missing.join(', ')}, as docs/phones.md describes. " +
        'ANDROID_USE_DEBUG_KEY=1 signs with the public debug key instead, but changing the key later ' +
        'forces an uninstall, which deletes the data.'
} else {
    signing = android.signingConfigs.create('release')
    // A relative path starts at the project's root, where npm runs.
    signing.storeFile = rootDir.parentFile.toPath().resolve(setting('ANDROID_KEYSTORE')).toFile()
    signing.storePassword = setting('ANDROID_KEYSTORE_PASSWORD')
    signing.keyAlias = setting('ANDROID_KEY_ALIAS')
    signing.keyPassword = setting('ANDROID_KEY_PASSWORD') ?: signing.storePassword
    if (!signing.storeFile.isFile()) problem = "ANDROID_KEYSTORE names ${signing.storeFile}, which is not a file."
}

android.buildTypes.release.signingConfig = signing

// Checked before anything is compiled. A debug build needs no key.
def appProject = project
gradle.taskGraph.whenReady { graph ->
    def releasing = graph.allTasks.any { it.project == appProject && it.name ==~ /packageRelease(Bundle)?/ }
    if (releasing && problem) throw new GradleException(problem)
}
