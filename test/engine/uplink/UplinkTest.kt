package webcast.engine.uplink

import com.sun.management.UnixOperatingSystemMXBean
import webcast.engine.rtmp.Feedback
import webcast.engine.rtmp.getErrorFrom
import webcast.engine.rtmp.startServer
import webcast.support.TestClip
import webcast.support.waitUntil
import java.lang.management.ManagementFactory
import java.net.InetAddress
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

internal class UplinkTest : UplinkFixture() {
    @Test
    fun `an attempt waits for its delay on the session clock`() {
        connect(startServer().endpoint, delayMs = 4300)

        clock.advanceTo(4_299_000)
        assertEquals(listOf("waiting"), linkStates)
        clock.advanceTo(4_300_000)
        assertEquals(listOf("waiting", "connecting"), linkStates)
    }

    @Test
    fun `disconnecting cancels a waiting attempt`() {
        connect(startServer().endpoint, delayMs = 2000)

        uplink.disconnect()
        clock.advanceTo(2_000_000)

        assertEquals(listOf("waiting", "idle"), linkStates)
    }

    @Test
    fun `a replaced attempt reports no error`() {
        val stalledServer = startServer { stallConnection() }
        connect(stalledServer.endpoint)
        stalledServer.waitForConnection()
        startFeed()

        connect(startServer().endpoint)
        waitUntilLive()

        assertEquals(2L, getStatus()["attemptId"])
        assertEquals(emptyList(), errors)
    }

    @Test
    fun `a live link reports when it sent its first frame`() {
        clock.advanceTo(7_000_000)
        val frames = TestClip().createFrames(durationMs = 4000, startUs = 7_000_000)
        offerFrames(frames.take(2))
        val server = startServer()
        connect(server.endpoint)
        waitUntilDelivered(frames.take(2))

        startFeed(frames.drop(2))
        waitUntilLive()

        assertEquals(7000L, getStatus()["publishingSinceMonotonicMs"])
    }

    @Test
    fun `an attempt that was never live reports no last progress`() {
        assertNull(getErrorFrom { readPublish() }.getValue("lastProgressMonotonicMs"))
    }

    @Test
    fun `the next address is tried when the first refuses`() {
        resolveHost = { listOf(InetAddress.getByName("::1"), InetAddress.getLoopbackAddress()) }
        startFeed()

        connect(startServer().endpoint)

        waitUntilLive()
    }

    @Test
    fun `data that the server has not read does not count as uploaded`() {
        val server = startServer {
            acceptPublish()
            stallConnection()
        }
        startFeed()

        connect(server.endpoint)
        val serverInput = server.waitForConnection().socket.getInputStream()
        waitUntil("frames reach the server's socket") { serverInput.available() > 8000 }

        assertEquals(0, uplink.collectMetrics(intervalMs = 2000)["uploadKbps"])
    }

    @Test
    fun `an acknowledgement counter that wraps causes no reconnect and no bit-rate cut`() {
        val server = startServer {
            getSequenceNumber = { receivedBytes -> 0x100000000 - 100_000 + receivedBytes }
            receiveStream(Feedback.ACKNOWLEDGEMENTS)
        }
        startFeed()

        connect(server.endpoint)
        waitUntilLive()

        assertTrue(server.connections.single().receivedBytes > 200_000)
        assertEquals(listOf(2000), encoder.bitrateRequestsKbps.toList())
    }

    @Test
    fun `failed and replaced attempts leave no socket open`() {
        val system = ManagementFactory.getOperatingSystemMXBean() as UnixOperatingSystemMXBean
        val refusingServer = startServer { readPublish() }
        val acceptingServer = startServer()
        val initialCount = system.openFileDescriptorCount

        repeat(50) { index ->
            connect(acceptingServer.endpoint)
            waitUntil("publish arrives") {
                acceptingServer.waitForConnection(index).commands.any { it.name == "publish" }
            }
            connect(refusingServer.endpoint)
            waitForError()
        }

        waitUntil("the sockets close") { system.openFileDescriptorCount < initialCount + 10 }
    }
}
