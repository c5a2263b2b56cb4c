package webcast.engine.record

import webcast.engine.Parameters
import webcast.engine.media.Frame
import webcast.host.FaultyDisk
import webcast.host.ManualClock
import webcast.support.FakeEncoderControl
import webcast.support.FakeEventSink
import webcast.support.waitUntil
import java.io.File
import java.time.LocalDateTime
import java.time.ZoneId
import java.util.concurrent.TimeUnit

/** A recorder on the real disk under [root], with a manual clock that starts at [localTime]. */
internal class RecorderFixture(private val root: File, localTime: String = "2026-04-19T05:30:00") {
    private val startWallTime = LocalDateTime.parse(localTime).atZone(ZoneId.systemDefault()).toInstant()

    val cardDirectory = File(root, "card")
    val internalDirectory = File(root, "internal")
    val clock = ManualClock(wallTimeMs = startWallTime.toEpochMilli())
    val monitoredDisk = MonitoredDisk()
    val disk = FaultyDisk(monitoredDisk)
    val encoder = FakeEncoderControl()
    val events = FakeEventSink()
    val recorder = Recorder(clock, disk, encoder, events) {}

    fun startRecording(
        directory: File = cardDirectory,
        fallbackDirectory: File? = null,
        fragmentDurationMs: Long = 600_000,
        syncIntervalMs: Long = 2000,
    ) {
        val parameters = mapOf(
            "directory" to directory.path,
            "fallbackDirectory" to fallbackDirectory?.path,
            "fileNamePrefix" to "AC45_PS112",
            "fragmentDurationMs" to fragmentDurationMs,
            "flushIntervalMs" to 100,
            "syncIntervalMs" to syncIntervalMs,
        )
        recorder.startRecording(Parameters(parameters))
    }

    /** Holds the recorder's lock, so that a descheduled test thread does not pass for a source that has stopped. */
    fun offerFrames(frames: List<Frame>): Unit = synchronized(recorder) {
        for (frame in frames) {
            clock.advanceTo(frame.timestampUs)
            recorder.offerFrame(frame)
        }
    }

    /** Offers [frames] no faster than they are written. */
    fun writeFrames(frames: List<Frame>) {
        for (batch in frames.chunked(BATCH_FRAME_COUNT)) {
            offerFrames(batch)
            waitUntilWritten()
        }
    }

    /** Advances the clock until a sync covers [frames]. */
    fun writeAndSyncFrames(frames: List<Frame>) {
        offerFrames(frames)
        waitUntilWritten()
        advanceClockUntil("the open file is synced") { monitoredDisk.areOpenFilesSynced }
    }

    fun advanceClockUntil(description: String, condition: () -> Boolean): Unit = waitUntil(description) {
        clock.advanceTo(clock.monotonicUs + 100_000)
        condition()
    }

    fun waitUntilWritten(): Unit = waitUntil("the backlog is written") { recorder.backlogBytes == 0L }

    fun waitForEvent(name: String): Map<String, Any?> {
        waitUntil("$name is emitted") { events.getEvents(name).isNotEmpty() }
        return events.getEvents(name).first()
    }

    /** Returns the files in recording order. */
    fun stopRecording(): List<File> {
        recorder.stopRecording().get(30, TimeUnit.SECONDS)
        return getOpenedEvents().map { File(it["path"] as String) }
    }

    fun recordFrames(frames: List<Frame>, fragmentDurationMs: Long = 600_000): List<File> {
        startRecording(fragmentDurationMs = fragmentDurationMs)
        offerFrames(frames)
        return stopRecording()
    }

    /** Does what the app does with each unfinalized fragment. */
    fun repairAbandonedFragments() {
        for (event in events.getEvents("fragmentClosed").filter { it["finalized"] == false }) {
            recorder.repairFragment(File(event["path"] as String), event["continuedAtMs"] as Long?)
        }
    }

    fun getStartTimesMs(): List<Long> = getOpenedEvents().map { it["startMonotonicMs"] as Long }

    fun getErrorCauses(): List<Any?> = events.getEvents("error").map { it["cause"] }

    fun listFiles(): List<File> = root.walk().filter { it.isFile }.toList()

    private fun getOpenedEvents() = events.getEvents("fragmentOpened").sortedBy { it["startMonotonicMs"] as Long }

    private companion object {
        /** About two seconds. */
        const val BATCH_FRAME_COUNT = 150
    }
}
