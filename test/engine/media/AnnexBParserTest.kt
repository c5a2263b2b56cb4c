package webcast.engine.media

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import okio.ByteString.Companion.decodeHex
import webcast.support.TestClip
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

class AnnexBParserTest {
    private val clip = TestClip()
    private val keyFrame = clip.generateVideo().first()
    private val deltaFrame = clip.generateVideo().elementAt(1)

    private fun createConfiguredParser() = AnnexBParser().apply { parseBuffer(clip.videoFormat.toAnnexB()) }

    @Test
    fun `gives the same access units and key frames as FFmpeg's FLV muxer`() {
        val parser = createConfiguredParser()
        for (frame in clip.generateVideo().take(120)) {
            val unit = parser.parseBuffer(frame.toAnnexB())!!
            assertContentEquals(frame.data, unit.data)
            assertEquals(frame.isKeyFrame, unit.isKeyFrame)
        }
    }

    @Test
    fun `splits on three-byte start codes and removes delimiters and padding`() {
        val unit = createConfiguredParser().parseBuffer(
            "00000109f00000010605800000016588800000".decodeHex().toByteArray(),
        )
        assertEquals(listOf("060580", "658880"), splitLengthPrefixed(unit!!.data).map { it.hex() })
    }

    @Test
    fun `takes parameter sets from the key frame's own buffer`() {
        val unit = AnnexBParser().parseBuffer(clip.videoFormat.toAnnexB() + keyFrame.toAnnexB())
        assertEquals(clip.videoFormat, unit?.format)
    }

    @Test
    fun `discards a picture that precedes the first key frame`() {
        assertNull(createConfiguredParser().parseBuffer(deltaFrame.toAnnexB()))
    }

    @Test
    fun `applies new parameter sets at the next key frame`() {
        val parser = createConfiguredParser().apply { parseBuffer(keyFrame.toAnnexB()) }
        val newFormat = TestClip(size = "160x90").videoFormat
        parser.parseBuffer(newFormat.toAnnexB())
        assertEquals(clip.videoFormat, parser.parseBuffer(deltaFrame.toAnnexB())?.format)
        assertEquals(newFormat, parser.parseBuffer(keyFrame.toAnnexB())?.format)
    }

    @Test
    fun `keeps a PPS that changes between key frames with its picture`() {
        val parser = createConfiguredParser().apply { parseBuffer(keyFrame.toAnnexB()) }
        val changedPps = "68ce3880".decodeHex()
        parser.parseBuffer(joinAnnexB(listOf(changedPps)))
        val nalUnits = splitLengthPrefixed(parser.parseBuffer(deltaFrame.toAnnexB())!!.data)
        assertEquals(listOf(changedPps) + splitLengthPrefixed(deltaFrame.data), nalUnits)
    }

    @Test
    fun `repeats a second PPS with every key frame`() {
        val ppsWithId1 = "68538e20".decodeHex()
        val parser = createConfiguredParser().apply { parseBuffer(joinAnnexB(listOf(ppsWithId1))) }
        repeat(2) { assertContains(splitLengthPrefixed(parser.parseBuffer(keyFrame.toAnnexB())!!.data), ppsWithId1) }
    }

    @Property(seed = "1")
    fun `leaves no start code inside a NAL unit`(@ForAll values: List<Int>) {
        val bytes = values.map { it.mod(6).toByte() }
        val unit = createConfiguredParser().parseBuffer(keyFrame.toAnnexB() + bytes.toByteArray())!!
        assertTrue(splitLengthPrefixed(unit.data).all { it.size > 0 && it.indexOf("000001".decodeHex()) == -1 })
    }
}
