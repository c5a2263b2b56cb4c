package webcast.engine.uplink

import org.junit.jupiter.api.io.TempDir
import webcast.engine.rtmp.LoginScheme
import webcast.engine.rtmp.requireLogin
import webcast.engine.rtmp.saveFlv
import webcast.engine.rtmp.startServer
import webcast.support.getDecodeErrors
import webcast.support.readPackets
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class TestConnectionTest : UplinkFixture() {
    @Test
    fun `an accepting server passes after 2,500 ms of valid picture and sound`(@TempDir directory: File) {
        val server = startServer()

        assertEquals(mapOf("failure" to null, "challenged" to false), testConnection(server.endpoint))

        val file = server.connections.single().saveFlv(directory)
        assertEquals("", getDecodeErrors(file))
        for (stream in listOf("v", "a")) assertTrue(readPackets(file, stream).last().dtsSec > 2.3, stream)
    }

    @Test
    fun `a server that closes once it has seen media fails`() {
        val result = testConnection(startServer { receiveStream(durationMs = 300) }.endpoint)

        assertEquals("refused", (result["failure"] as Map<*, *>)["cause"])
    }

    @Test
    fun `the result tells whether the server asked for a login`() {
        val server = startServer { requireLogin(LoginScheme.ADOBE_WITH_OPAQUE, "booth", "s3cret") }

        assertEquals(true, testConnection(server.endpoint)["challenged"])
    }

    @Test
    fun `a failed test emits no session event`() {
        testConnection(startServer { readPublish() }.endpoint)

        assertEquals(emptyList(), errors + linkStates)
    }
}
