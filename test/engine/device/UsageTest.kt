package webcast.engine.device

import kotlin.test.Test
import kotlin.test.assertEquals

class UsageTest {
    private val cpuMeter = CpuMeter(coreCount = 8, lastCpuTimeMs = 0, lastMonotonicMs = 0)

    @Test
    fun `measures the share of all cores since the previous sample`() {
        cpuMeter.samplePercent(cpuTimeMs = 16_000, monotonicMs = 2000)
        assertEquals(25, cpuMeter.samplePercent(cpuTimeMs = 20_000, monotonicMs = 4000))
    }

    @Test
    fun `repeats the CPU share for a sample in the same millisecond`() {
        cpuMeter.samplePercent(cpuTimeMs = 4000, monotonicMs = 2000)
        assertEquals(25, cpuMeter.samplePercent(cpuTimeMs = 4001, monotonicMs = 2000))
    }

    @Test
    fun `reads the resident set size, not its peak`() {
        assertEquals(200, parseResidentMemoryMb("VmHWM:\t  409600 kB\nVmRSS:\t  204800 kB\nRssAnon:\t  1024 kB\n"))
    }

    @Test
    fun `scales the battery level to a percentage`() {
        assertEquals(20, getBatteryPercent(isPresent = true, level = 51, scale = 255))
    }

    @Test
    fun `counts a device without a battery as full`() {
        assertEquals(100, getBatteryPercent(isPresent = false, level = 0, scale = 100))
    }
}
