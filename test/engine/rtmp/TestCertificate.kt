package webcast.engine.rtmp

import webcast.support.splitArguments
import java.io.File
import java.security.KeyStore
import javax.net.ssl.KeyManagerFactory
import javax.net.ssl.SSLContext
import javax.net.ssl.TrustManagerFactory
import kotlin.io.path.createTempDirectory

private const val PASSWORD = "changeit"

/** Presents and trusts a new self-signed certificate for `localhost`. */
val localhostTlsContext: SSLContext by lazy {
    val keyStore = createKeyStore()
    val keyManagers = KeyManagerFactory.getInstance("PKIX").apply { init(keyStore, PASSWORD.toCharArray()) }.keyManagers
    val trustManagers = TrustManagerFactory.getInstance("PKIX").apply { init(keyStore) }.trustManagers
    SSLContext.getInstance("TLS").apply { init(keyManagers, trustManagers, null) }
}

private fun createKeyStore(): KeyStore {
    val directory = createTempDirectory().toFile()
    val keytool = File(System.getProperty("java.home"), "bin/keytool").path
    val options = "-genkeypair -keyalg EC -dname CN=ingest -ext san=dns:localhost -keystore keys -storepass $PASSWORD"
    try {
        val process = ProcessBuilder(keytool, *splitArguments(options)).directory(directory).start()
        check(process.waitFor() == 0) { "keytool failed: ${process.inputReader().readText()}" }
        return KeyStore.getInstance(directory.resolve("keys"), PASSWORD.toCharArray())
    } finally {
        directory.deleteRecursively()
    }
}
