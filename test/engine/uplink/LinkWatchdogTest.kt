package webcast.engine.uplink

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import org.junit.jupiter.params.provider.ValueSource
import webcast.engine.media.VideoFrame
import webcast.engine.rtmp.Feedback
import webcast.engine.rtmp.MockConnection
import webcast.engine.rtmp.MockRtmpServer
import webcast.engine.rtmp.localhostTlsContext
import webcast.engine.rtmp.startServer
import webcast.support.TestClip
import webcast.support.waitUntil
import java.net.SocketException
import java.util.concurrent.CountDownLatch
import kotlin.system.measureTimeMillis
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertIs
import kotlin.test.assertTrue

private const val STALL_TIMEOUT_MS = 1000

internal class LinkWatchdogTest : UplinkFixture() {
    init {
        timeouts["stallTimeoutMs"] = STALL_TIMEOUT_MS
    }

    @ParameterizedTest
    @EnumSource
    fun `a server that stops reading times out`(feedback: Feedback) {
        publishUntilFault(feedback) { stallConnection() }

        assertEquals("timeout", waitForError()["cause"])
    }

    @Test
    fun `a black hole is noticed at the stall timeout, although every write succeeds`() {
        publishUntilFault { discardInput() }

        val elapsedMs = measureTimeMillis { waitForError() }

        assertTrue(elapsedMs < 2 * STALL_TIMEOUT_MS, "Noticed after $elapsedMs ms")
    }

    @Test
    fun `a server that unpublishes the stream and still answers pings ends a live link`() {
        publishUntilFault {
            sendStatus("onStatus", transactionId = 0, "status", "NetStream.Unpublish.Success")
            readUntilClosed()
        }

        assertEquals("connectionLost", waitForError()["cause"])
    }

    @Test
    fun `the error dates the outage from the last progress, on the session clock`() {
        publishUntilFault { discardInput() }
        val faultMonotonicMs = clock.monotonicMs

        val lastProgressMs = waitForError()["lastProgressMonotonicMs"] as Long

        val toleranceMs = (clock.monotonicMs - faultMonotonicMs) / 2.0
        assertEquals(faultMonotonicMs.toDouble(), lastProgressMs.toDouble(), toleranceMs)
    }

    @Test
    fun `a half-close ends a live link`() {
        publishUntilFault {
            socket.shutdownOutput()
            discardInput()
        }

        assertEquals("connectionLost", waitForError()["cause"])
    }

    @Test
    fun `a stalled connection stays open, and is reset once the next one is established`() {
        val server = publishUntilFault { discardInput() }
        val staleConnection = server.connections.single()
        waitForError()
        connect(startServer().apply { close() }.endpoint)
        waitForError()
        assertFalse(staleConnection.isClosed)

        connect(server.endpoint)

        waitUntil("the stale connection closes") { staleConnection.isClosed }
        assertIs<SocketException>(staleConnection.readError)
    }

    @Test
    fun `a key frame that takes longer than the stall timeout to arrive is not a stall`() {
        val server = startServer()
        val frames = TestClip().createFrames(durationMs = 3000)
        publishFrames(server.endpoint, frames)
        waitUntilLive()
        server.connections.single().readRateKbps = 2000
        val keyFrame = VideoFrame(3_000_000, ByteArray(500_000), isKeyFrame = true, TestClip().videoFormat)

        uplink.offerFrame(keyFrame)
        waitUntilDelivered(listOf(keyFrame))

        assertEquals(emptyList(), errors)
    }

    @ParameterizedTest
    @ValueSource(booleans = [false, true])
    fun `a blocked write does not delay Stop`(usesTls: Boolean) {
        tlsContext = localhostTlsContext.takeIf { usesTls }
        val server = startServer(tlsContext) {
            acceptPublish()
            stallConnection()
        }
        uplink.offerFrame(VideoFrame(0, ByteArray(8_000_000), isKeyFrame = true, TestClip().videoFormat))
        uplink.offerFrame(TestClip().generateAudio().first())
        connect(server.endpoint)
        waitUntil("the sender is in a write") {
            Thread.getAllStackTraces().any { (thread, stack) ->
                thread.name == "webcast-uplink-sender" &&
                    stack.any { it.methodName == "writeTag" }
            }
        }

        val elapsedMs = measureTimeMillis { uplink.endSession() }

        assertTrue(elapsedMs < 1000, "Stop took $elapsedMs ms")
        waitUntilThreadsEnd()
    }

    @Test
    fun `blocked name resolution fails at the connect timeout`() {
        timeouts["connectTimeoutMs"] = 200

        val error = runWithBlockedResolver { waitForError() }

        assertEquals("nameNotFound", error["cause"])
    }

    @Test
    fun `blocked name resolution does not delay Stop`() {
        val elapsedMs = runWithBlockedResolver { measureTimeMillis { uplink.endSession() } }

        assertTrue(elapsedMs < 1000, "Stop took $elapsedMs ms")
    }

    private fun publishUntilFault(
        feedback: Feedback = Feedback.PINGS,
        fault: MockConnection.() -> Unit,
    ): MockRtmpServer {
        val server = startServer {
            receiveStream(feedback, durationMs = 0)
            readUntil { "live" in linkStates }
            fault()
        }
        startFeed()
        connect(server.endpoint)
        waitUntil("the link has been live") { "live" in linkStates }
        return server
    }

    private fun MockConnection.discardInput() {
        feedback = Feedback.NONE
        readUntilClosed()
    }

    private fun <T> runWithBlockedResolver(action: () -> T): T {
        val release = CountDownLatch(1)
        resolveHost = {
            release.await()
            emptyList()
        }
        connect(startServer().endpoint)
        return action().also { release.countDown() }
    }
}
