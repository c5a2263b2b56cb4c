package webcast.engine.rtmp

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import webcast.engine.uplink.UplinkFixture
import webcast.support.TestClip
import kotlin.system.measureTimeMillis
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

internal class AcceptanceTest : UplinkFixture() {
    @ParameterizedTest
    @EnumSource(names = ["PINGS", "NONE"])
    fun `the link is live within 5 s when the camera takes a second to start`(feedback: Feedback) {
        val frames = TestClip().createFrames(durationMs = 20_000)
        val server = startServer { receiveStream(feedback) }

        val elapsedMs = measureTimeMillis {
            connect(server.endpoint)
            Thread.sleep(1000)
            startFeed(frames, speed = 1)
            waitUntilLive()
        }

        assertTrue(elapsedMs in 3500..5000, "Live after $elapsedMs ms")
    }

    @ParameterizedTest
    @EnumSource
    fun `a server that says Start and then closes is never live`(feedback: Feedback) {
        startFeed()

        val error = getErrorFrom { receiveStream(feedback, durationMs = 1000) }

        assertEquals("refused", error["cause"])
        assertEquals(listOf("connecting", "idle"), linkStates)
    }

    @Test
    fun `a server that stops reading after 2 s of media to check the key is never live`() {
        startFeed()

        val error = getErrorFrom {
            receiveStream(durationMs = 2000)
            Thread.sleep(3500)
        }

        assertEquals("refused", error["cause"])
        assertEquals(listOf("connecting", "idle"), linkStates)
    }

    @Test
    fun `an explicit refusal that follows Start keeps its cause`() {
        startFeed()

        val error = getErrorFrom {
            receiveStream(durationMs = 1000)
            sendStatus("onStatus", transactionId = 0, "error", "NetStream.Publish.Unauthorized")
        }

        assertEquals("credentialsRejected", error["cause"])
    }

    @Test
    fun `a connection without media is never live`() {
        timeouts["acceptTimeoutMs"] = 500

        assertEquals("timeout", getErrorFrom { receiveStream() }["cause"])
        assertEquals(listOf("connecting", "idle"), linkStates)
    }

    @Test
    fun `the stall timeout does not apply to a slow check of the key`() {
        timeouts["stallTimeoutMs"] = 500
        val server = startServer {
            receiveStream(durationMs = 2000)
            Thread.sleep(1000)
            readUntilClosed()
        }
        startFeed()

        connect(server.endpoint)

        waitUntilLive()
    }
}
