package webcast.engine.uplink

import org.junit.jupiter.api.io.TempDir
import webcast.engine.NS_PER_MS
import webcast.engine.rtmp.Feedback
import webcast.engine.rtmp.MessageType
import webcast.engine.rtmp.MockConnection
import webcast.engine.rtmp.getFrames
import webcast.engine.rtmp.saveFlv
import webcast.engine.rtmp.startServer
import webcast.support.TestClip
import webcast.support.getDecodeErrors
import webcast.support.waitUntil
import java.io.File
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals

internal class ThrottledSocketTest : UplinkFixture() {
    @Test
    fun `what arrives around dropped video decodes`(@TempDir directory: File) {
        val connection = publishAt40Percent()

        waitUntil("video resumes after a gap") {
            connection.getFrames(MessageType.VIDEO).zipWithNext().any { (a, b) -> b.timestampMs - a.timestampMs > 100 }
        }

        assertEquals("", getDecodeErrors(connection.saveFlv(directory)))
    }

    @Test
    fun `the next connection limits its first data to the capacity that this one measured`() {
        publishAt40Percent()
        waitUntil("the capacity is measured") { 1000 in encoder.bitrateRequestsKbps }
        val unansweringServer = startServer {
            acceptPublish()
            feedback = Feedback.NONE
            readUntilClosed()
        }
        timeouts["acceptTimeoutMs"] = 900

        connect(unansweringServer.endpoint)
        waitForError()

        val frames = unansweringServer.connections.single().getFrames(MessageType.VIDEO)
        val bytesBeforeLastFrame = frames.dropLast(1).sumOf { it.payload.size.toLong() }
        assertContains(0..getByteCount(bitrateKbps = 800, durationNs = 1000 * NS_PER_MS), bytesBeforeLastFrame)
    }

    @Test
    fun `a reduced bit rate returns to the target when the link fails`() {
        val connection = publishAt40Percent()
        waitUntil("the bit rate is reduced") { encoder.bitrateRequestsKbps.any { it < 2000 } }

        connection.close()
        waitForError()

        assertEquals(2000, encoder.bitrateRequestsKbps.last())
    }

    private fun publishAt40Percent(): MockConnection {
        val server = startServer {
            readRateKbps = 800
            receiveStream()
        }
        startFeed(TestClip(bitrateKbps = 2000).createFrames(durationMs = 30_000), speed = 1)
        connect(server.endpoint)
        return server.waitForConnection()
    }
}
