package webcast.engine.device

import kotlin.test.Test
import kotlin.test.assertEquals

class CaptureTimeTest {
    private val bootTimeNs = 9_000_000_000_000
    private val uptimeNs = 4_000_000_000_000
    private val latencyNs = 70_000_000

    @Test
    fun `leaves a boot-time timestamp unchanged`() {
        assertEquals(bootTimeNs - latencyNs, convertToBootTimeNs(bootTimeNs - latencyNs, bootTimeNs, uptimeNs))
    }

    @Test
    fun `adds the time spent in deep sleep to an uptime timestamp`() {
        assertEquals(bootTimeNs - latencyNs, convertToBootTimeNs(uptimeNs - latencyNs, bootTimeNs, uptimeNs))
    }

    @Test
    fun `uses the arrival time for a timestamp on an unknown clock`() {
        assertEquals(bootTimeNs, convertToBootTimeNs(123, bootTimeNs, uptimeNs))
    }

    @Test
    fun `dates samples that precede the anchor`() {
        val clock = SampleClock(48_000, anchorSampleIndex = 4800, anchorTimeNs = 5_000_000_000)
        assertEquals(4_900_000, clock.getTimestampUs(0))
    }

    @Test
    fun `accumulates no rounding error in 21 hours of samples`() {
        val durationSec = 21 * 3600L
        assertEquals(durationSec * 1_000_000, SampleClock(48_000, 0, 0).getTimestampUs(durationSec * 48_000))
    }
}
