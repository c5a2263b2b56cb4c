package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.mp4.selectInterval
import webcast.support.TestClip
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals

class FileNameTest(@TempDir private val root: File) {
    private val frames = TestClip().createFrames(6000)

    @Test
    fun `a fragment that crosses midnight is filed by its start time`() {
        val fixture = RecorderFixture(root, localTime = "2026-04-19T23:59:58")

        val files = fixture.recordFrames(frames, fragmentDurationMs = 4000)

        assertEquals(
            listOf("2026-04-19/23/AC45_PS112_20260419-235958.mp4", "2026-04-20/00/AC45_PS112_20260420-000002.mp4"),
            files.map { it.toRelativeString(fixture.cardDirectory) },
        )
    }

    @Test
    fun `the name has the time of the first frame, not of the first write`() {
        val fixture = RecorderFixture(root)
        fixture.clock.advanceTo(2_500_000)

        assertEquals("AC45_PS112_20260419-053000.mp4", fixture.recordFrames(frames).single().name)
    }

    @Test
    fun `names follow a change of the device clock, and rotation does not`() {
        val fixture = RecorderFixture(root)
        fixture.startRecording(fragmentDurationMs = 4000)
        fixture.writeFrames(frames.selectInterval(0, 1000))

        fixture.clock.wallOffsetMs -= 3_600_000
        fixture.offerFrames(frames.selectInterval(1000, 6000))
        val files = fixture.stopRecording()

        assertEquals(listOf("AC45_PS112_20260419-053000.mp4", "AC45_PS112_20260419-043004.mp4"), files.map { it.name })
        assertEquals(listOf(0L, 4000), fixture.getStartTimesMs())
    }

    @Test
    fun `an existing file is kept, and the new name gets the next number`() {
        val fixture = RecorderFixture(root)
        val hourDirectory = File(fixture.cardDirectory, "2026-04-19/05").apply { mkdirs() }
        val existingFiles = listOf("", "_2").map { File(hourDirectory, "AC45_PS112_20260419-053000$it.mp4") }
        existingFiles.forEach { it.writeText("footage") }

        assertEquals("AC45_PS112_20260419-053000_3.mp4", fixture.recordFrames(frames).single().name)
        assertEquals(listOf("footage", "footage"), existingFiles.map { it.readText() })
    }

    @Test
    fun `a recording without frames creates no file`() {
        val fixture = RecorderFixture(root)

        fixture.recordFrames(emptyList())

        assertEquals(emptyList(), fixture.listFiles())
    }
}
