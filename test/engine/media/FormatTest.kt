package webcast.engine.media

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import okio.ByteString.Companion.decodeHex
import okio.ByteString.Companion.toByteString
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import webcast.support.runFfmpeg
import webcast.support.splitArguments
import kotlin.test.assertEquals
import kotlin.test.assertIs
import kotlin.test.assertNotEquals

class FormatTest {
    private fun encodePicture(size: String, options: String, container: String): ByteArray = runFfmpeg(
        *splitArguments("-f lavfi -i color=size=$size -frames:v 1 -c:v libx264 $options -f $container -"),
    ).stdout

    @ParameterizedTest
    @CsvSource(
        "1280, 720, -profile:v baseline",
        "1920, 1080, -profile:v high",
        "1920, 1080, -flags +ildct",
        "642, 362, -pix_fmt yuv444p",
    )
    fun `reads the picture size from an x264 SPS`(width: Int, height: Int, options: String) {
        val format = AnnexBParser().parseBuffer(encodePicture("${width}x$height", options, "h264"))!!.format
        assertEquals(width to height, format.width to format.height)
    }

    @ParameterizedTest
    @CsvSource("-profile:v baseline", "-profile:v high")
    fun `builds the decoder configuration record that FFmpeg writes`(options: String) {
        val format = AnnexBParser().parseBuffer(encodePicture("320x180", options, "h264"))!!.format
        val flv = encodePicture("320x180", options, "flv").toByteString()
        assertNotEquals(-1, flv.indexOf(format.decoderConfigurationRecord))
    }

    @ParameterizedTest
    @CsvSource("1188, 48000, 1", "1210, 44100, 2")
    fun `reads the sample rate and channel count from an AudioSpecificConfig`(hex: String, rate: Int, channels: Int) {
        val format = AudioFormat(hex.decodeHex())
        assertEquals(rate to channels, format.sampleRate to format.channelCount)
    }

    @Property(seed = "1", tries = 5000)
    fun `rejects a malformed SPS only with IllegalArgumentException`(@ForAll payload: ByteArray) {
        runCatching { VideoFormat((byteArrayOf(0x67) + payload).toByteString(), "68".decodeHex()) }
            .onFailure { assertIs<IllegalArgumentException>(it) }
    }

    @Property(seed = "1")
    fun `rejects a malformed AudioSpecificConfig only with IllegalArgumentException`(@ForAll config: ByteArray) {
        runCatching { AudioFormat(config.toByteString()) }.onFailure { assertIs<IllegalArgumentException>(it) }
    }
}
