package webcast.engine.device

import kotlin.test.Test
import kotlin.test.assertEquals

class CameraSelectionTest {
    @Test
    fun `selects the frame's own size where the camera has it`() {
        assertEquals(HD, selectBufferSize(listOf(PixelSize(1920, 1080), PixelSize(1280, 960), HD), HD))
    }

    @Test
    fun `selects the smallest size that needs no upscaling`() {
        val sizes = listOf(PixelSize(4000, 3000), PixelSize(1440, 1080), PixelSize(1088, 1088))
        assertEquals(PixelSize(1440, 1080), selectBufferSize(sizes, HD))
    }

    @Test
    fun `selects the size that needs the least upscaling on a small sensor`() {
        val sizes = listOf(PixelSize(1088, 1088), HD, PixelSize(640, 480))
        assertEquals(HD, selectBufferSize(sizes, PixelSize(1920, 1080)))
    }

    @Test
    fun `prefers a fixed frame rate`() {
        assertEquals(30..30, selectFrameRateRange(listOf(15..15, 7..30, 30..30, 60..60), 30))
    }

    @Test
    fun `prefers a variable range at the frame rate to a fixed one at another`() {
        assertEquals(15..30, selectFrameRateRange(listOf(15..15, 5..30, 15..30, 60..60), 30))
    }
}
