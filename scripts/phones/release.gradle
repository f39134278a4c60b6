// The template signs a release with the debug key, which everyone has. Ours needs a key of its own.
def KEY_SETTINGS = ["ANDROID_KEYSTORE", "ANDROID_KEYSTORE_PASSWORD", "ANDROID_KEY_ALIAS", "ANDROID_KEY_PASSWORD"]
def key = KEY_SETTINGS.collectEntries { [(it): System.getenv(it) ?: project.findProperty(it)] }
def missing = KEY_SETTINGS.findAll { !key[it] }

def releaseKey = android.signingConfigs.create("release")
if (missing.isEmpty()) {
    releaseKey.storeFile = file(key.ANDROID_KEYSTORE)
    releaseKey.storePassword = key.ANDROID_KEYSTORE_PASSWORD
    releaseKey.keyAlias = key.ANDROID_KEY_ALIAS
    releaseKey.keyPassword = key.ANDROID_KEY_PASSWORD
}
android.buildTypes.getByName("release").signingConfig = releaseKey

gradle.taskGraph.whenReady { graph ->
    def isRelease = graph.allTasks.any { it.project == project && it.name in ["packageRelease", "packageReleaseBundle"] }
    if (isRelease && !missing.isEmpty()) {
        throw new GradleException("A release build needs a signing key. Set ${missing.join(", ")}.")
    }
    if (isRelease && key.ANDROID_KEY_ALIAS.equalsIgnoreCase("androiddebugkey")) {
        throw new GradleException("A release build cannot be signed with the debug key.")
    }
}

// Gradle does not count the server's address among the bundle's inputs, and would keep an old one.
tasks.matching { it.name ==~ /createBundle\w+JsAndAssets/ }.configureEach {
    outputs.upToDateWhen { false }
}
