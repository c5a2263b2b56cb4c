package webcast.engine.uplink

import webcast.engine.NS_PER_MS
import webcast.engine.Parameters
import webcast.engine.media.AudioFrame
import webcast.engine.media.VideoFrame

/** Runs the real [SendScheduler] between a simulated encoder and link, in simulated time. The target is 2000 kbps. */
internal class UplinkSimulation(
    val link: SimulatedLink,
    val encoder: SimulatedEncoder = SimulatedEncoder(),
    private val connectAtMs: Long = 0,
    initialCapacityKbps: Int = CLEAN_LINK_KBPS,
) {
    private val gopCache = GopCache()
    private val limits = StreamLimits(Parameters(STREAM_LIMITS))
    private val scheduler = SendScheduler(gopCache, limits, encoder, initialCapacityKbps)
    private var nowNs = 0L
    private var isStarted = false

    private val videoArrivals get() = link.arrivals.filter { it.frame is VideoFrame }
    private val audioArrivals get() = link.arrivals.filter { it.frame is AudioFrame }

    fun runFor(durationSec: Int) = apply {
        val endNs = nowNs + durationSec * 1000 * NS_PER_MS
        while (nowNs < endNs) {
            for (frame in encoder.encodeUntil(nowNs / 1000).sortedBy { it.timestampUs }) {
                val entry = QueuedFrame(frame, arrivalNs = frame.timestampUs * 1000)
                gopCache.addFrame(entry)
                scheduler.offerFrame(entry)
            }
            if (!isStarted && nowNs >= connectAtMs * NS_PER_MS) isStarted = scheduler.startStream(nowNs) != null
            if (isStarted) link.sendFrames(scheduler.takeFrames(link.getProgress(nowNs), nowNs), nowNs)
            nowNs += PublishAttempt.BATCH_INTERVAL_NS
        }
    }

    fun takeCongestionFlag() = scheduler.takeCongestionFlag(nowNs)

    /** The oldest that the server's newest picture has been. */
    fun getMaxPictureAgeMs() = videoArrivals.zipWithNext { previous, next ->
        next.timeNs / NS_PER_MS -
            previous.frame.timestampUs / 1000
    }.max()

    fun getMaxAudioDelayMs() = audioArrivals.maxOf { it.timeNs / NS_PER_MS - it.frame.timestampUs / 1000 }

    fun getVideoShare() = videoArrivals.size.toDouble() * SimulatedEncoder.VIDEO_INTERVAL_US * 1000 / nowNs

    /** The first frame after each run of dropped video. */
    fun getVideoResumptions() = findFramesAfterGaps(videoArrivals, SimulatedEncoder.VIDEO_INTERVAL_US).map {
        it as VideoFrame
    }

    fun countAudioGaps() = findFramesAfterGaps(audioArrivals, SimulatedEncoder.AUDIO_INTERVAL_US).size

    private fun findFramesAfterGaps(arrivals: List<Arrival>, intervalUs: Long) = arrivals.map { it.frame }.zipWithNext()
        .filter { (previous, next) -> next.timestampUs - previous.timestampUs != intervalUs }
        .map { (_, next) -> next }
}
