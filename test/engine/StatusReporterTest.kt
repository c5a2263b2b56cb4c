package webcast.engine

import webcast.engine.media.MediaInput
import webcast.engine.record.Recorder
import webcast.engine.record.SystemDisk
import webcast.engine.uplink.Uplink
import webcast.host.ManualClock
import webcast.support.FakeEncoderControl
import webcast.support.FakeEventSink
import javax.net.ssl.SSLContext
import kotlin.test.Test
import kotlin.test.assertEquals

class StatusReporterTest {
    private val manualClock = ManualClock()

    /** Cancellation has no effect, as for a task that has already started. */
    private val clock = object : Clock by manualClock {
        override fun scheduleTask(delayMs: Long, task: () -> Unit): Cancellable {
            manualClock.scheduleTask(delayMs, task)
            return Cancellable {}
        }
    }
    private val events = FakeEventSink()
    private val reporter = StatusReporter(
        clock,
        events,
        MediaInput(clock, onFrame = { _, _ -> }, onActivityResumed = {}),
        Recorder(clock, SystemDisk, FakeEncoderControl(), events, onStatusChanged = {}),
        Uplink(clock, SSLContext::getDefault, FakeEncoderControl(), events, onStatusChanged = {}),
    )

    @Test
    fun `a metrics task of the previous session does not double the rate of the next`() {
        reporter.startReporting(metricsIntervalMs = 2000, inactivityTimeoutMs = 3000)
        manualClock.advanceTo(1_000_000)
        reporter.stopReporting()
        reporter.startReporting(metricsIntervalMs = 2000, inactivityTimeoutMs = 3000)

        manualClock.advanceTo(6_000_000)

        assertEquals(2, events.getEvents("metrics").size)
    }
}
