package webcast.engine.device

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import kotlin.math.roundToInt
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

class CameraTransformTest {
    /** In thousandths of the picture, with y upward. */
    private data class Point(val x: Int, val y: Int)

    private val transform = CameraTransform(HD)
    private val rearCamera = CameraGeometry(HD, sensorOrientation = 90, isFrontFacing = false)

    private fun mapPoint(matrix: FloatArray, point: Point) = Point(
        (matrix[0] * point.x + matrix[4] * point.y + matrix[12] * 1000).roundToInt(),
        (matrix[1] * point.x + matrix[5] * point.y + matrix[13] * 1000).roundToInt(),
    )

    private fun rotateClockwise(point: Point, degrees: Int): Point =
        if (degrees == 0) point else rotateClockwise(Point(point.y, 1000 - point.x), degrees - 90)

    @ParameterizedTest
    @CsvSource(
        "90, false, 90", "90, false, 270", "270, true, 90", "270, true, 270",
        "270, false, 90", "90, true, 270", "0, false, 0", "0, true, 180", "180, true, 0",
    )
    fun `agrees with the rotation that Android documents for JPEG_ORIENTATION`(
        sensorOrientation: Int,
        isFrontFacing: Boolean,
        displayRotation: Int,
    ) {
        val sensorPoint = Point(100, 300)
        val deviceOrientation = if (isFrontFacing) displayRotation else -displayRotation
        val uprightPoint = rotateClockwise(sensorPoint, (sensorOrientation + deviceOrientation + 360) % 360)
        val naturalPoint = rotateClockwise(sensorPoint, sensorOrientation)
        val surfaceTexturePoint = if (isFrontFacing) naturalPoint.copy(x = 1000 - naturalPoint.x) else naturalPoint

        val matrix = transform.getMatrix(CameraGeometry(HD, sensorOrientation, isFrontFacing), displayRotation)

        assertEquals(surfaceTexturePoint, mapPoint(matrix, uprightPoint))
    }

    @Test
    fun `keeps the last landscape while the display is in portrait`() {
        val expected = transform.getMatrix(rearCamera, displayRotation = 270)
        assertContentEquals(expected, transform.getMatrix(rearCamera, displayRotation = 0))
    }

    @Test
    fun `assumes the default landscape if capture starts in portrait`() {
        val actual = transform.getMatrix(rearCamera, displayRotation = 0)
        assertContentEquals(transform.getMatrix(rearCamera, displayRotation = 90), actual)
    }

    @Test
    fun `crops a 4 by 3 buffer along its short side`() {
        val matrix = transform.getMatrix(CameraGeometry(PixelSize(1280, 960), 90, false), displayRotation = 90)
        assertEquals(Point(125, 1000), mapPoint(matrix, Point(0, 0)))
    }

    @Test
    fun `crops a wider buffer along its long side`() {
        val matrix = transform.getMatrix(CameraGeometry(PixelSize(1600, 720), 0, false), displayRotation = 0)
        assertEquals(Point(100, 0), mapPoint(matrix, Point(0, 0)))
    }

    @Test
    fun `flips an overlay vertically without mirroring it`() {
        assertEquals(Point(100, 700), mapPoint(createVerticalFlipMatrix(), Point(100, 300)))
    }
}
