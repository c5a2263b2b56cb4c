package webcast.engine.device

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.FloatRange
import java.text.Bidi
import java.time.Instant
import java.time.ZoneId
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class OverlayTest {
    private fun fitText(textWidth: Float) = TextFit(TIMESTAMP_BOX, textWidth, ascent = -26f, descent = 6f)

    @Test
    fun `formats the timestamp in local 24-hour time`() {
        val wallTimeMs = Instant.parse("2026-12-31T12:34:05Z").toEpochMilli()
        assertEquals("2026-12-31 18:04:05", formatOverlayTimestamp(wallTimeMs, ZoneId.of("Asia/Kolkata")))
    }

    @Test
    fun `lays out a line that starts in Urdu from left to right`() {
        val line = forceLeftToRight("کشمیر · Srinagar · AC 45 · PS 112")
        assertTrue(Bidi(line, Bidi.DIRECTION_DEFAULT_LEFT_TO_RIGHT).baseIsLeftToRight())
    }

    @Test
    fun `does not enlarge short text`() {
        assertEquals(1f, fitText(100f).scale)
    }

    @Property(seed = "1")
    fun `fits text of any width into the box`(@ForAll @FloatRange(min = 0f, max = 10_000f) textWidth: Float) {
        assertTrue(fitText(textWidth).backgroundWidth <= TIMESTAMP_BOX.maxWidth + 0.01f)
    }

    @Test
    fun `centres scaled text vertically`() {
        assertEquals(29f, fitText(560f).baselineY)
    }

    @Test
    fun `measures a box's position from the bottom of the encoder's surface`() {
        assertEquals(Viewport(16, 16, 304, 48), FramePlacement(HD, HD).getOverlayViewport(TIMESTAMP_BOX))
    }

    @Test
    fun `shows the whole frame on a wider preview`() {
        assertEquals(Viewport(240, 0, 1920, 1080), FramePlacement(HD, PixelSize(2400, 1080)).getFrameViewport())
    }

    @Test
    fun `scales a box with the frame on a taller preview`() {
        val viewport = FramePlacement(HD, PixelSize(640, 480)).getOverlayViewport(TIMESTAMP_BOX)
        assertEquals(Viewport(8, 68, 152, 24), viewport)
    }
}
