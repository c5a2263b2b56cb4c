package webcast.engine.media

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import kotlin.math.abs
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class TimestampMapperTest {
    private val secondUs = 1_000_000L
    private val audioFrameUs = 21_333L

    @Test
    fun `leaves timestamps on the session clock unchanged`() {
        assertEquals(100 * secondUs, TimestampMapper().mapTimestamp(100 * secondUs, nowUs = 100 * secondUs + 80_000))
    }

    @Test
    fun `anchors a new time base at its arrival and keeps its spacing`() {
        val mapper = TimestampMapper()
        mapper.mapTimestamp(100 * secondUs, nowUs = 100 * secondUs)
        assertEquals(101 * secondUs, mapper.mapTimestamp(5 * secondUs, nowUs = 101 * secondUs))
        assertEquals(101 * secondUs + 33_000, mapper.mapTimestamp(5 * secondUs + 33_000, nowUs = 102 * secondUs))
    }

    @Test
    fun `returns to the session clock after an encoder stall`() {
        val mapper = TimestampMapper()
        mapper.mapTimestamp(100 * secondUs, nowUs = 110 * secondUs)
        assertEquals(111 * secondUs, mapper.mapTimestamp(111 * secondUs, nowUs = 111 * secondUs + 50_000))
    }

    @Property(seed = "1")
    fun `gives rising timestamps for equal and backward input`(@ForAll timestampsUs: List<Int>) {
        val mapper = TimestampMapper(DriftEstimator())
        val outputsUs = timestampsUs.mapIndexed { index, us -> mapper.mapTimestamp(us.toLong(), index * audioFrameUs) }
        assertTrue(outputsUs.zipWithNext().all { (earlierUs, laterUs) -> laterUs - earlierUs >= 1000 })
    }

    @ParameterizedTest
    @ValueSource(ints = [-100, 0, 100])
    fun `keeps drifting audio within 50 ms of its capture time for 21 hours`(driftPpm: Int) {
        val mapper = TimestampMapper(DriftEstimator())
        val random = Random(1)
        val maxErrorUs = (0..21 * 3600 * secondUs step audioFrameUs).maxOf { sampleTimeUs ->
            val captureUs = sampleTimeUs + sampleTimeUs * driftPpm / 1_000_000
            abs(mapper.mapTimestamp(sampleTimeUs, nowUs = captureUs + random.nextLong(40_000, 300_000)) - captureUs)
        }
        assertTrue(maxErrorUs < 50_000, "maxErrorUs is $maxErrorUs")
    }

    @ParameterizedTest
    @ValueSource(longs = [1000, 2900, 3500, 8000])
    fun `sample-counted audio is in sync 30 s after a stall that overflowed its buffer`(stallMs: Long) {
        val mapper = TimestampMapper(DriftEstimator())
        val stallStartUs = 30 * secondUs
        val stallEndUs = stallStartUs + stallMs * 1000
        val overflowUs = stallStartUs + secondUs / 2

        val errorsUs = (0..overflowUs + 30 * secondUs step audioFrameUs).map { sampleTimeUs ->
            val captureUs = if (sampleTimeUs < overflowUs) sampleTimeUs else sampleTimeUs + stallEndUs - overflowUs
            val readUs = if (captureUs in stallStartUs..stallEndUs) stallEndUs else captureUs
            mapper.mapTimestamp(sampleTimeUs, nowUs = readUs + 40_000) - captureUs
        }

        assertEquals(0, errorsUs.last())
    }
}
