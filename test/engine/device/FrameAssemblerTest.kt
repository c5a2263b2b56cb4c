package webcast.engine.device

import kotlin.test.Test
import kotlin.test.assertEquals

class FrameAssemblerTest {
    private val assembler = FrameAssembler()

    private fun addConfig(content: String) = assembler.addConfig(content.toByteArray())

    private fun createFrame(content: String, isKeyFrame: Boolean) =
        assembler.createFrame(content.toByteArray(), timestampUs = 0, isKeyFrame).data.decodeToString()

    @Test
    fun `a key frame gets parameter sets that arrived in separate buffers`() {
        addConfig("sps ")
        addConfig("pps ")
        assertEquals("sps pps idr", createFrame("idr", isKeyFrame = true))
    }

    @Test
    fun `a later key frame gets the same parameter sets`() {
        addConfig("config ")
        createFrame("first", isKeyFrame = true)
        assertEquals("config second", createFrame("second", isKeyFrame = true))
    }

    @Test
    fun `parameter sets that follow a frame replace the earlier ones`() {
        addConfig("old ")
        createFrame("first", isKeyFrame = true)
        addConfig("new ")
        assertEquals("new second", createFrame("second", isKeyFrame = true))
    }

    @Test
    fun `a frame that is not a key frame is unchanged`() {
        addConfig("config ")
        assertEquals("slice", createFrame("slice", isKeyFrame = false))
    }
}
