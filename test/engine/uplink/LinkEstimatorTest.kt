package webcast.engine.uplink

import kotlin.test.Test
import kotlin.test.assertEquals

class LinkEstimatorTest {
    @Test
    fun `data that is neither delivered nor in flight is reported as lost, once`() {
        val estimator = LinkEstimator(targetBitrateKbps = 2000, initialCapacityKbps = 2000)
        estimator.recordBatch(byteCount = 3000, nowNs = 0)

        val reports = listOf(2000L, 500L, 500L).map { inFlightBytes ->
            estimator.recordProgress(PublishProgress(true, deliveredBytes = 1000, inFlightBytes, 0, 0, 0), nowNs = 0)
            estimator.hasLostData
        }

        assertEquals(listOf(false, true, false), reports)
    }
}
