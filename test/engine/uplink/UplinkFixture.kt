package webcast.engine.uplink

import webcast.engine.Parameters
import webcast.engine.media.Frame
import webcast.host.ManualClock
import webcast.support.FakeEncoderControl
import webcast.support.FakeEventSink
import webcast.support.TestClip
import webcast.support.waitUntil
import java.net.InetAddress
import java.util.concurrent.locks.LockSupport
import javax.net.ssl.SSLContext
import kotlin.concurrent.thread
import kotlin.test.AfterTest

val STREAM_LIMITS = mapOf("targetBitrateKbps" to 2000, "minBitrateKbps" to 1000, "maxBacklogMs" to 2000)

/** A real [Uplink] on loopback. A test fails if it leaves one of the uplink's threads running. */
internal abstract class UplinkFixture {
    val clock = ManualClock()
    val events = FakeEventSink()
    val encoder = FakeEncoderControl()
    val timeouts = mutableMapOf("connectTimeoutMs" to 8000, "acceptTimeoutMs" to 15_000, "stallTimeoutMs" to 5000)
    var tlsContext: SSLContext? = null
    var resolveHost: (String) -> List<InetAddress> = { listOf(InetAddress.getLoopbackAddress()) }

    val uplink: Uplink = Uplink(
        clock,
        getTlsContext = { tlsContext ?: SSLContext.getDefault() },
        encoder,
        events,
        onStatusChanged = { events.emitEvent("stateChanged", getStatus()) },
        resolveHost = { resolveHost(it) },
    )

    private val resources = ArrayList<AutoCloseable>()
    private var attemptId = 0L

    val errors get() = events.getEvents("error")
    val linkStates get() = events.getEvents("stateChanged").map { it["linkState"] }

    /** Starting a stream sets the encoder's bit rate. */
    val isStreamStarted get() = encoder.bitrateRequestsKbps.isNotEmpty()

    @AfterTest
    fun releaseResources() {
        uplink.endSession()
        try {
            waitUntilThreadsEnd()
        } finally {
            for (resource in resources) resource.close()
        }
    }

    fun <T : AutoCloseable> closeAfterTest(resource: T): T = resource.also(resources::add)

    fun getStatus(): Map<String, Any?> = uplink.getStatus()

    fun connect(endpoint: Map<String, Any?>, delayMs: Long = 0) {
        val parameters = mapOf(
            "attemptId" to ++attemptId,
            "delayMs" to delayMs,
            "endpoint" to endpoint,
            "timeouts" to timeouts,
        )
        uplink.connect(Parameters(parameters + STREAM_LIMITS))
    }

    fun testConnection(endpoint: Map<String, Any?>) =
        uplink.testConnection(Parameters(mapOf("endpoint" to endpoint, "timeouts" to timeouts)))!!

    fun offerFrames(frames: List<Frame>) = frames.forEach(uplink::offerFrame)

    /** Connects, and returns when the server has all of [frames], which begin with one frame of each track. */
    fun publishFrames(endpoint: Map<String, Any?>, frames: List<Frame>) {
        connect(endpoint)
        for (part in listOf(frames.take(2), frames.drop(2))) {
            offerFrames(part)
            waitUntilDelivered(part)
        }
    }

    /** Offers [frames] from another thread at [speed] times real time, and moves the session clock with them. */
    fun startFeed(frames: List<Frame> = TestClip().createFrames(durationMs = 300_000), speed: Int = 10): Thread {
        val feed = thread {
            val startNs = System.nanoTime()
            for (frame in frames) {
                if (Thread.interrupted()) break
                val dueNs = startNs + (frame.timestampUs - frames.first().timestampUs) * 1000 / speed
                LockSupport.parkNanos(dueNs - System.nanoTime())
                clock.advanceTo(frame.timestampUs)
                uplink.offerFrame(frame)
            }
        }
        closeAfterTest(AutoCloseable(feed::interrupt))
        return feed
    }

    fun waitUntilLive() = waitUntil("the link is live") {
        check(getError() == null) { "Attempt failed: ${getError()}" }
        getStatus()["linkState"] == "live"
    }

    /** Waits until the metrics account for every byte of [frames]. Over 8 ms, a rate in kbps is a count of bytes. */
    fun waitUntilDelivered(frames: List<Frame>) {
        var remainingBytes = frames.sumOf { it.data.size }
        waitUntil("${frames.size} frames are delivered") {
            remainingBytes -= uplink.collectMetrics(intervalMs = 8)["uploadKbps"] as Int
            remainingBytes == 0
        }
    }

    /** Returns the `error` event of the latest attempt. */
    fun waitForError(): Map<String, Any?> {
        waitUntil("attempt $attemptId fails") { getError() != null && linkStates.last() == "idle" }
        return getError()!!
    }

    fun waitUntilThreadsEnd() = waitUntil("the uplink's threads end", timeoutMs = 5000) {
        Thread.getAllStackTraces().keys.none {
            it.name.startsWith("webcast-uplink") ||
                it.name.startsWith("webcast-rtmp")
        }
    }

    private fun getError() = errors.find { it["attemptId"] == attemptId }
}
