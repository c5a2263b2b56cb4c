package webcast.engine

import org.junit.jupiter.api.io.TempDir
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.media.VideoOutput
import webcast.engine.media.toAnnexB
import webcast.host.DiskFault
import webcast.host.FaultyDisk
import webcast.host.ManualClock
import webcast.support.FakeEncoderControl
import webcast.support.FakeEventSink
import webcast.support.TestClip
import webcast.support.md5
import webcast.support.readPackets
import webcast.support.waitUntil
import java.io.File
import java.io.IOException
import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class EngineTest {
    @TempDir
    lateinit var directory: File

    private val clip = TestClip()
    private val clock = ManualClock()
    private val events = FakeEventSink()
    private val disk = FaultyDisk()
    private val engine = Engine(clock, FakeEncoderControl(), events, disk)
    private val bothOutputs = VideoOutput.entries.toSet()

    private fun executeCommand(name: String, vararg parameters: Pair<String, Any?>): CommandResult {
        val result = CompletableFuture<Result<CommandResult>>()
        engine.executeCommand(name, mapOf(*parameters)) { result.complete(it) }
        return result.get(20, TimeUnit.SECONDS).getOrThrow()
    }

    private fun startSession() {
        executeCommand("startSession", "metricsIntervalMs" to 2000, "inactivityTimeoutMs" to 3000)
        executeCommand(
            "startRecording",
            "directory" to directory.path,
            "fileNamePrefix" to "AC45_PS112",
            "fragmentDurationMs" to 600_000,
            "flushIntervalMs" to 100,
            "syncIntervalMs" to 1500,
        )
        engine.input.writeVideo(bothOutputs, clip.videoFormat.toAnnexB(), timestampUs = 0)
        engine.input.writeAudioConfig(clip.audioFormat.audioSpecificConfig.toByteArray())
    }

    private fun writeFrames(frames: List<Frame>) = frames.forEach { frame ->
        clock.advanceTo(frame.timestampUs)
        when (frame) {
            is VideoFrame -> engine.input.writeVideo(bothOutputs, frame.toAnnexB(), frame.timestampUs)
            is AudioFrame -> engine.input.writeAudio(frame.data, frame.timestampUs)
        }
    }

    private fun getLastClosedFile() = File(events.getEvents("fragmentClosed").last()["path"] as String)

    @AfterTest
    fun stopSession() {
        executeCommand("stopSession")
    }

    @Test
    fun `each of three sessions in one process records all of its sound`() = repeat(3) {
        val frames = clip.createFrames(durationMs = 2000, startUs = clock.monotonicUs)
        startSession()
        writeFrames(frames)
        stopSession()
        val expectedHashes = frames.filterIsInstance<AudioFrame>().map { it.md5 }
        assertEquals(expectedHashes, readPackets(getLastClosedFile(), "a").map { it.md5 })
    }

    @Test
    fun `reports sound as inactive during a 30 s dropout and as active afterward`() {
        startSession()
        writeFrames(clip.createFrames(34_000).filter { it is VideoFrame || it.timestampUs !in 2_000_000..32_000_000 })
        val reports = events.getEvents("stateChanged").map { it["audioActive"] }
        val changes = reports.filterIndexed { index, isActive -> isActive != reports.getOrNull(index - 1) }
        assertEquals(listOf(false, true, false, true), changes)
    }

    @Test
    fun `emits metrics at the interval until the session stops`() {
        startSession()
        clock.advanceTo(5_000_000)
        stopSession()
        clock.advanceTo(10_000_000)
        assertEquals(listOf(2000L, 4000L), events.getEvents("metrics").map { it["monotonicMs"] })
    }

    @ParameterizedTest
    @ValueSource(strings = ["repairFragment", "hashFile", "deleteFile", "writeTextFile"])
    fun `refuses a file command on the fragment that it is writing`(name: String) {
        startSession()
        writeFrames(clip.createFrames(2000))
        waitUntil("a fragment is open") { events.getEvents("fragmentOpened").isNotEmpty() }
        val path = events.getEvents("fragmentOpened").single()["path"]
        val error = assertFailsWith<IllegalStateException> { executeCommand(name, "path" to path, "text" to "") }
        assertEquals("$path is being recorded", error.message)
    }

    @Test
    fun `names a missing parameter`() {
        val error = assertFailsWith<IllegalArgumentException> { executeCommand("hashFile") }
        assertContains(error.message!!, "Parameter path is missing")
    }

    @Test
    fun `hashes a replaced text file to the FIPS 180 vector for abc`() {
        val expected = mapOf("sha256" to "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad")
        val path = File(directory, "new/file.txt").path
        executeCommand("writeTextFile", "path" to path, "text" to "a longer text")
        assertEquals(expected, executeCommand("writeTextFile", "path" to path, "text" to "abc"))
        assertEquals(expected, executeCommand("hashFile", "path" to path))
    }

    @Test
    fun `a text file keeps its content when a full disk fails its replacement`() {
        val file = File(directory, "SHA256SUMS").apply { writeText("old content") }
        disk.setFault(directory, DiskFault.FULL)
        assertFailsWith<IOException> { executeCommand("writeTextFile", "path" to file.path, "text" to "new content") }
        assertEquals(listOf("old content"), directory.listFiles()!!.map(File::readText))
    }

    @Test
    fun `lists recordings without hidden files or other types`() {
        for (name in listOf("09/a.mp4", "09/._a.mp4", ".Trashes/b.mp4", "09/journal.csv")) {
            File(directory, name).apply { parentFile.mkdirs() }.writeText("x")
        }
        val expected = listOf(mapOf("path" to File(directory, "09/a.mp4").path, "sizeBytes" to 1L))
        assertEquals(mapOf("files" to expected), executeCommand("listRecordings", "directory" to directory.path))
    }

    @Test
    fun `a prepared directory holds only the file that hides it from galleries`() {
        val recordings = File(directory, "Election Webcast/Recordings")
        executeCommand("prepareDirectory", "directory" to recordings.path)
        assertEquals(listOf(".nomedia"), recordings.list()!!.toList())
    }

    @Test
    fun `preparing a directory that cannot be created fails`() {
        val file = File(directory, "file").apply { writeText("x") }
        assertFailsWith<IOException> { executeCommand("prepareDirectory", "directory" to File(file, "a").path) }
    }
}
