package webcast.host

import java.io.File
import java.security.KeyStore
import java.security.cert.CertificateFactory
import javax.net.ssl.SSLContext
import javax.net.ssl.TrustManager
import javax.net.ssl.TrustManagerFactory
import javax.net.ssl.X509TrustManager

/** Trusts the system's certificate authorities and the certificates in [pemFile]. */
fun createTlsContext(pemFile: File): SSLContext {
    val systemCertificates =
        createTrustManagers(keyStore = null).filterIsInstance<X509TrustManager>().flatMap {
            it.acceptedIssuers.asList()
        }
    val extraCertificates = pemFile.inputStream().use(CertificateFactory.getInstance("X.509")::generateCertificates)
    val keyStore = KeyStore.getInstance(KeyStore.getDefaultType()).apply { load(null) }
    for ((index, certificate) in (systemCertificates + extraCertificates).withIndex()) {
        keyStore.setCertificateEntry("certificate-$index", certificate)
    }
    return SSLContext.getInstance("TLS").apply { init(null, createTrustManagers(keyStore), null) }
}

private fun createTrustManagers(keyStore: KeyStore?): Array<TrustManager> =
    TrustManagerFactory.getInstance(TrustManagerFactory.getDefaultAlgorithm()).apply { init(keyStore) }.trustManagers
