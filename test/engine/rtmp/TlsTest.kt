package webcast.engine.rtmp

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import webcast.engine.uplink.FailureCause
import webcast.engine.uplink.UplinkFixture
import webcast.support.waitUntil
import javax.net.ssl.ExtendedSSLSession
import javax.net.ssl.SNIHostName
import javax.net.ssl.SSLHandshakeException
import javax.net.ssl.SSLSocket
import kotlin.test.Test
import kotlin.test.assertEquals

internal class TlsTest : UplinkFixture() {
    @Test
    fun `a trusted server sees its name in SNI and goes live`() {
        tlsContext = localhostTlsContext
        val server = startServer(localhostTlsContext)
        startFeed()

        connect(server.endpoint)
        waitUntilLive()

        val session = (server.connections.single().socket as SSLSocket).session as ExtendedSSLSession
        assertEquals(listOf(SNIHostName("localhost")), session.requestedServerNames)
    }

    @ParameterizedTest
    @ValueSource(strings = ["ingest.test", "127.0.0.1"])
    fun `a trusted certificate for another name is refused before any RTMP byte`(host: String) {
        tlsContext = localhostTlsContext
        val server = startServer(localhostTlsContext)

        connect(server.endpoint + ("host" to host))

        assertEquals("certificate", waitForError()["cause"])
        waitUntil("the connection closes") { server.connections.single().isClosed }
        assertEquals(0, server.connections.single().receivedBytes)
    }

    @Test
    fun `a close during the handshake, as Android words it, is transient`() {
        val failure = classifyTlsError(SSLHandshakeException("Connection closed by peer"))

        assertEquals(FailureCause.SERVER_UNAVAILABLE, failure.failureCause)
    }

    @Test
    fun `an untrusted certificate is refused`() {
        connect(startServer(localhostTlsContext).endpoint)

        assertEquals("certificate", waitForError()["cause"])
    }

    @Test
    fun `a server without TLS is a protocol error, with no fallback to plain RTMP`() {
        val server = startServer {
            sendBytes(ByteArray(HANDSHAKE_SIZE) { 3 })
            stallConnection()
        }

        connect(server.endpoint + ("protocol" to "rtmps"))

        assertEquals("protocol", waitForError()["cause"])
        assertEquals(1, server.connections.size)
    }
}
