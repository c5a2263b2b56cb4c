package webcast.engine.uplink

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.EnumSource
import org.junit.jupiter.params.provider.ValueSource
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class BitrateControlTest {
    @ParameterizedTest
    @EnumSource(names = ["ENCODER", "FILE_WITH_RENDITIONS"])
    fun `at 70 percent, drops stop within 6 s`(kind: SourceKind) {
        val simulation = UplinkSimulation(
            SimulatedLink(CLEAN_LINK_KBPS),
            SimulatedEncoder(kind),
        ).runFor(durationSec = 11)

        simulation.link.capacityKbps = 1400
        simulation.runFor(durationSec = 300)

        assertEquals(emptyList(), simulation.getVideoResumptions().map { it.timestampUs }.filter { it > 17_000_000 })
    }

    @ParameterizedTest
    @ValueSource(ints = [0, 100, 600])
    fun `at 70 percent, the bit rate settles`(roundTripMs: Int) {
        val simulation = UplinkSimulation(
            SimulatedLink(capacityKbps = 1400, roundTripMs, jitterMs = 30),
        ).runFor(durationSec = 10)
        val initialRequestCount = simulation.encoder.bitrateRequestsKbps.size

        simulation.runFor(durationSec = 300)

        assertEquals(emptyList(), simulation.encoder.bitrateRequestsKbps.drop(initialRequestCount))
    }

    @Test
    fun `the bit rate never falls below its minimum`() {
        val simulation = UplinkSimulation(SimulatedLink(capacityKbps = 300)).runFor(durationSec = 60)

        assertEquals(1000, simulation.encoder.bitrateRequestsKbps.min())
    }

    @Test
    fun `the bit rate rises only as far as an improved link allows`() {
        val simulation = UplinkSimulation(SimulatedLink(capacityKbps = 800)).runFor(durationSec = 30)

        simulation.link.capacityKbps = 2000

        assertContains(1200..1800, simulation.runFor(durationSec = 60).encoder.bitrateKbps)
    }

    @ParameterizedTest
    @CsvSource("0.2, 20", "0.2, 600", "1, 600", "2, 20", "2, 600")
    fun `an encoder that misses its target on a clean link is not congestion`(outputRatio: Double, roundTripMs: Int) {
        val link = SimulatedLink(CLEAN_LINK_KBPS, roundTripMs, jitterMs = 50)

        val simulation = UplinkSimulation(link, SimulatedEncoder(outputRatio = outputRatio), connectAtMs = 1900)

        assertFalse(simulation.runFor(durationSec = 120).takeCongestionFlag())
    }

    @Test
    fun `a fast link with heavy jitter drops no video`() {
        val simulation = UplinkSimulation(SimulatedLink(CLEAN_LINK_KBPS, roundTripMs = 100, jitterMs = 400))

        assertEquals(emptyList(), simulation.runFor(durationSec = 300).getVideoResumptions())
    }

    @Test
    fun `a still scene that bursts into motion on a clean link is not congestion`() {
        val encoder = SimulatedEncoder(outputRatio = 0.2)
        val simulation = UplinkSimulation(
            SimulatedLink(CLEAN_LINK_KBPS, roundTripMs = 600),
            encoder,
        ).runFor(durationSec = 60)

        encoder.outputRatio = 2.0

        assertFalse(simulation.runFor(durationSec = 60).takeCongestionFlag())
    }

    @Test
    fun `a route that gets a second longer stops counting as congestion`() {
        val simulation = UplinkSimulation(SimulatedLink(CLEAN_LINK_KBPS, roundTripMs = 50)).runFor(durationSec = 10)

        simulation.link.roundTripMs = 1050
        simulation.runFor(durationSec = 40).takeCongestionFlag()

        assertFalse(simulation.runFor(durationSec = 60).takeCongestionFlag())
    }
}
