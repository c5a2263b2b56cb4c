package webcast.engine.srt

import webcast.engine.NS_PER_MS
import webcast.engine.Parameters
import webcast.engine.uplink.GopCache
import webcast.engine.uplink.QueuedFrame
import webcast.engine.uplink.STREAM_LIMITS
import webcast.engine.uplink.SendScheduler
import webcast.engine.uplink.StreamLimits
import webcast.support.FakeEncoderControl
import webcast.support.TestClip
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

/** Slow start and the first repairs make a fast link look slow to the uplink, just when it has a backlog. */
class LossyStartTest {
    private val frames = TestClip(BITRATE_KBPS).createFrames(durationMs = 10_000)

    @Test
    fun `a connection that starts through 5 percent loss and a 200 ms round trip drops no frame`() {
        assertEquals(emptyList(), (1..1000).filterNot(::sendsEveryFrame))
    }

    private fun sendsEveryFrame(seed: Int): Boolean {
        val random = Random(seed)
        val backlogMs = random.nextLong(300, 1900)
        val handshakeMs = 200 + 250 * random.nextLong(3)
        val simulation = SrtSimulation(roundTripMs = 200, lossRatio = 0.05, seed = seed, handshakeMs = handshakeMs)
        val gopCache = GopCache()
        val limits = StreamLimits(Parameters(STREAM_LIMITS))
        val scheduler = SendScheduler(gopCache, limits, FakeEncoderControl())
        val pending = frames.mapTo(ArrayDeque()) { QueuedFrame(it, it.timestampUs * 1000 - backlogMs * NS_PER_MS) }

        val sentFrames = buildList {
            simulation.runBatches(durationMs = 8000) { elapsedMs ->
                val nowNs = elapsedMs * NS_PER_MS
                while (pending.first().arrivalNs <= nowNs) {
                    gopCache.addFrame(pending.first())
                    scheduler.offerFrame(pending.removeAt(0))
                }
                if (elapsedMs == 0L) checkNotNull(scheduler.startStream(nowNs))
                scheduler.takeFrames(simulation.progress, nowNs).also(::addAll).sumOf { it.data.size }
            }
        }
        return sentFrames == frames.take(maxOf(sentFrames.size, frames.size / 2))
    }

    private companion object {
        const val BITRATE_KBPS = 2000
    }
}
