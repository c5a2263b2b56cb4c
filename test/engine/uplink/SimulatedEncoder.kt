package webcast.engine.uplink

import webcast.engine.media.AudioFormat
import webcast.engine.media.AudioFrame
import webcast.engine.media.EncoderControl
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.media.VideoOutput
import webcast.support.TestClip
import kotlin.random.Random

enum class SourceKind {
    /** Follows bit-rate and key-frame requests at once. */
    ENCODER,

    /** Changes its bit rate only at its own key frames. */
    FILE_WITH_RENDITIONS,

    /** Ignores every request. */
    FILE,
}

/** Makes frames of realistic sizes: 30 frames/s with a key frame every 2 s, and 128 kbps of audio. */
internal class SimulatedEncoder(
    private val kind: SourceKind = SourceKind.ENCODER,
    private val keyFrameShare: Double = 0.1,
    var outputRatio: Double = 1.0,
) : EncoderControl {
    val bitrateRequestsKbps = ArrayList<Int>()
    val bitrateKbps get() = bitrateRequestsKbps.lastOrNull() ?: INITIAL_BITRATE_KBPS

    private val videoFormat = TestClip().videoFormat
    private val audioFormat = TestClip().audioFormat
    private val random = Random(1)
    private val dataBySize = HashMap<Int, ByteArray>()
    private var appliedKbps = INITIAL_BITRATE_KBPS
    private var indexInGop = 0
    private var videoTimestampUs = 0L
    private var audioTimestampUs = 0L

    override fun requestKeyFrame(output: VideoOutput) {
        if (kind == SourceKind.ENCODER) indexInGop = 0
    }

    override fun setStreamBitrate(bitrateKbps: Int) {
        bitrateRequestsKbps += bitrateKbps
    }

    fun encodeUntil(nowUs: Long): List<Frame> = buildList {
        while (videoTimestampUs <= nowUs) {
            add(encodeVideoFrame())
            videoTimestampUs += VIDEO_INTERVAL_US
        }
        while (audioTimestampUs <= nowUs) {
            add(AudioFrame(audioTimestampUs, getData(AUDIO_FRAME_SIZE), audioFormat))
            audioTimestampUs += AUDIO_INTERVAL_US
        }
    }

    private fun encodeVideoFrame(): VideoFrame {
        val isKeyFrame = indexInGop == 0
        indexInGop = (indexInGop + 1) % GOP_LENGTH
        if (kind == SourceKind.ENCODER ||
            (kind == SourceKind.FILE_WITH_RENDITIONS && isKeyFrame)
        ) {
            appliedKbps = bitrateKbps
        }
        val gopBytes = getByteCount(appliedKbps, GOP_LENGTH * VIDEO_INTERVAL_US * 1000) * outputRatio
        val share = if (isKeyFrame) keyFrameShare else (1 - keyFrameShare) / (GOP_LENGTH - 1)
        val size = (gopBytes * share * random.nextInt(7, 14) / 10).toInt()
        return VideoFrame(videoTimestampUs, getData(size / 64 * 64 + 32), isKeyFrame, videoFormat)
    }

    private fun getData(size: Int) = dataBySize.getOrPut(size) { ByteArray(size) }

    companion object {
        const val VIDEO_INTERVAL_US = 33_333L
        const val AUDIO_INTERVAL_US = AudioFormat.SAMPLES_PER_FRAME * 1_000_000L / 48_000
        private const val INITIAL_BITRATE_KBPS = 2000
        private const val GOP_LENGTH = 60
        private const val AUDIO_FRAME_SIZE = 341
    }
}
