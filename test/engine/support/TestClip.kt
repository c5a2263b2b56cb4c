package webcast.support

import okio.Buffer
import okio.ByteString.Companion.toByteString
import webcast.engine.media.AudioFormat
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFormat
import webcast.engine.media.VideoFrame
import java.util.concurrent.ConcurrentHashMap

/** Four seconds of real H.264 and mono AAC from FFmpeg, with a key frame every 2 s. Encoded once per JVM. */
data class TestClip(
    val bitrateKbps: Int = 200,
    val size: String = "320x180",
    val frameRate: Int = 30,
    val bFrameCount: Int = 0,
    val sampleRate: Int = 48000,
) {
    private val frames: List<Frame> get() = framesByClip.computeIfAbsent(this) { readFlv(encodeFlv()) }

    val videoFormat: VideoFormat get() = generateVideo().first().format
    val audioFormat: AudioFormat get() = generateAudio().first().format

    /** The video track in an endless loop. */
    fun generateVideo(startUs: Long = 0): Sequence<VideoFrame> = loopTrack<VideoFrame>().mapIndexed { index, frame ->
        val timestampUs = startUs + index * 1_000_000L / frameRate
        VideoFrame(timestampUs, frame.data, frame.isKeyFrame, frame.format, frame.compositionOffsetUs)
    }

    /** The audio track in an endless loop. */
    fun generateAudio(startUs: Long = 0): Sequence<AudioFrame> = loopTrack<AudioFrame>().mapIndexed { index, frame ->
        AudioFrame(startUs + index * 1_000_000L * AudioFormat.SAMPLES_PER_FRAME / sampleRate, frame.data, frame.format)
    }

    /** Both tracks in timestamp order, beginning with a key frame. */
    fun createFrames(durationMs: Long, startUs: Long = 0): List<Frame> =
        listOf(generateVideo(startUs), generateAudio(startUs))
            .flatMap { track -> track.takeWhile { it.timestampUs < startUs + durationMs * 1000 } }
            .sortedBy { it.timestampUs }

    private inline fun <reified T : Frame> loopTrack(): Sequence<T> {
        val track = frames.filterIsInstance<T>()
        return generateSequence { track }.flatten()
    }

    private fun encodeFlv(): ByteArray = runFfmpeg(
        *splitArguments("-f lavfi -i testsrc2=size=$size:rate=$frameRate,noise=alls=20:allf=t"),
        *splitArguments("-f lavfi -i anoisesrc=sample_rate=$sampleRate:amplitude=0.1:seed=1 -t 4"),
        *splitArguments("-c:v libx264 -preset superfast -g ${2 * frameRate} -sc_threshold 0 -bf $bFrameCount"),
        *splitArguments("-b:v ${bitrateKbps}k -maxrate ${bitrateKbps}k -bufsize ${bitrateKbps}k -pix_fmt yuv420p"),
        *splitArguments("-c:a aac -b:a 64k -f flv -"),
    ).stdout

    private fun readFlv(bytes: ByteArray): List<Frame> = buildList {
        lateinit var videoFormat: VideoFormat
        lateinit var audioFormat: AudioFormat
        val flv = Buffer().write(bytes).apply { skip(FLV_HEADER_SIZE) }
        while (!flv.exhausted()) {
            val typeAndSize = flv.readInt()
            flv.skip(7) // Timestamp, StreamID
            val tag = Buffer().apply { write(flv, (typeAndSize and 0xFFFFFF).toLong()) }
            flv.skip(4) // PreviousTagSize
            val isKeyFrame = tag.readByte().toInt() shr 4 == 1
            when ((typeAndSize ushr 24) to tag.readByte().toInt()) {
                AUDIO_TAG to SEQUENCE_HEADER -> audioFormat = AudioFormat(tag.readByteString())
                AUDIO_TAG to CODED_FRAME -> add(AudioFrame(0, tag.readByteArray(), audioFormat))
                VIDEO_TAG to SEQUENCE_HEADER -> {
                    tag.skip(9) // CompositionTime, then the record up to its first SPS
                    val sps = tag.readByteString(tag.readShort().toLong())
                    tag.skip(1) // numOfPictureParameterSets
                    videoFormat = VideoFormat(sps, pps = tag.readByteString(tag.readShort().toLong()))
                }
                VIDEO_TAG to CODED_FRAME -> {
                    tag.skip(1) // The high byte of CompositionTime
                    val compositionOffsetUs = tag.readShort() * 1000L
                    add(VideoFrame(0, tag.readByteArray(), isKeyFrame, videoFormat, compositionOffsetUs))
                }
            }
        }
    }

    private companion object {
        const val FLV_HEADER_SIZE = 13L
        const val AUDIO_TAG = 8
        const val VIDEO_TAG = 9
        const val SEQUENCE_HEADER = 0
        const val CODED_FRAME = 1
        val framesByClip = ConcurrentHashMap<TestClip, List<Frame>>()
    }
}

/** Comparable with [ProbedPacket.md5]. */
val Frame.md5: String get() = data.toByteString().md5().hex()
