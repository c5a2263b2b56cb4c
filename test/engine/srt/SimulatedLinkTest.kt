package webcast.engine.srt

import net.jqwik.api.Example
import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.LongRange
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SimulatedLinkTest {
    @Property(tries = 20, seed = "1")
    fun `5 percent loss is fully repaired at any round trip up to 200 ms`(
        @ForAll seed: Int,
        @ForAll @LongRange(min = 0, max = 200) roundTripMs: Long,
    ) {
        val simulation = SrtSimulation(roundTripMs, lossRatio = 0.05, seed = seed)

        simulation.runStream(durationMs = 60_000, BITRATE_KBPS)
        simulation.drainLink()

        assertEquals(0, simulation.receiver.skippedPacketCount)
        assertEquals(0, simulation.progress.inFlightBytes)
    }

    @Example
    fun `random loss is repaired with about one copy per lost packet`() {
        val simulation = SrtSimulation(roundTripMs = 200, lossRatio = 0.05)

        simulation.runStream(durationMs = 60_000, BITRATE_KBPS)

        assertEquals(1.07, simulation.getSendRatio(), absoluteTolerance = 0.02)
    }

    @Example
    fun `a link that falls to 40 percent of the bit rate loses no packet`() {
        val simulation = SrtSimulation(roundTripMs = 60)
        simulation.runStream(durationMs = 6000, BITRATE_KBPS)

        simulation.linkKbps = SLOW_LINK_KBPS
        simulation.runStream(durationMs = 30_000, BITRATE_KBPS, MAX_IN_FLIGHT_BYTES)

        assertEquals(0, simulation.receiver.skippedPacketCount)
    }

    @Property(tries = 20, seed = "2")
    fun `a slow link is used fully`(@ForAll @LongRange(min = 0, max = 300) roundTripMs: Long) {
        val simulation = SrtSimulation(roundTripMs, SLOW_LINK_KBPS)

        simulation.runStream(durationMs = 30_000, BITRATE_KBPS, MAX_IN_FLIGHT_BYTES)

        val receivedKbps = simulation.receiver.receivedBytes * 8 / 30_000
        assertTrue(receivedKbps > 0.9 * SLOW_LINK_KBPS, "Received $receivedKbps kbps")
    }

    @Property(tries = 30, seed = "3")
    fun `a slow link causes no retransmission storm at any queue size`(
        @ForAll @LongRange(min = 0, max = 300) roundTripMs: Long,
        @ForAll @LongRange(min = 50, max = 1000) maxQueueMs: Long,
    ) {
        val simulation = SrtSimulation(roundTripMs, SLOW_LINK_KBPS, maxQueueMs = maxQueueMs)

        simulation.runStream(durationMs = 30_000, BITRATE_KBPS, MAX_IN_FLIGHT_BYTES)

        assertTrue(simulation.getSendRatio() < 1.5, "Sent ${simulation.getSendRatio()} bytes per byte received")
    }

    @Example
    fun `the full rate returns within 2 s of the link`() {
        val simulation = SrtSimulation(roundTripMs = 200, SLOW_LINK_KBPS)
        simulation.runStream(durationMs = 10_000, BITRATE_KBPS, MAX_IN_FLIGHT_BYTES)

        simulation.linkKbps = 10 * BITRATE_KBPS
        simulation.runStream(durationMs = 2000, BITRATE_KBPS)

        val inFlightMs = simulation.progress.inFlightBytes * 8 / BITRATE_KBPS
        assertTrue(inFlightMs < 300, "$inFlightMs ms of media are in flight")
    }

    @Property(tries = 20, seed = "4")
    fun `an outage of up to 1 s loses no packet`(@ForAll @LongRange(min = 1, max = 1000) outageMs: Long) {
        val simulation = simulateOutage(outageMs)

        assertEquals(0, simulation.receiver.skippedPacketCount)
    }

    @Property(tries = 20, seed = "5")
    fun `after a longer outage only what the receiver got counts as delivered`(
        @ForAll @LongRange(min = 2000, max = 5000) outageMs: Long,
    ) {
        val simulation = simulateOutage(outageMs)

        assertTrue(simulation.receiver.skippedPacketCount > 0)
        assertEquals(simulation.receiver.receivedBytes, simulation.progress.deliveredBytes)
    }

    @Example
    fun `the full rate returns after the round trip has grown`() {
        val simulation = SrtSimulation(roundTripMs = 20)
        simulation.runStream(durationMs = 6000, BITRATE_KBPS)

        simulation.roundTripMs = 300
        simulation.runStream(durationMs = 12_000, BITRATE_KBPS, MAX_IN_FLIGHT_BYTES)

        val inFlightMs = simulation.progress.inFlightBytes * 8 / BITRATE_KBPS
        assertTrue(inFlightMs < 400, "$inFlightMs ms of media are in flight")
    }

    @Property(tries = 10, seed = "6")
    fun `a fast link with 500 ms of jitter carries the whole stream`(@ForAll seed: Int) {
        val simulation = SrtSimulation(roundTripMs = 50, linkKbps = 5000, jitterMs = 500, seed = seed)
        simulation.runStream(durationMs = 60_000, BITRATE_KBPS)
        val receivedKbps = simulation.receiver.receivedBytes * 8 / 60_000
        assertTrue(receivedKbps > 0.95 * BITRATE_KBPS, "Received $receivedKbps kbps")
    }

    private fun simulateOutage(outageMs: Long) = SrtSimulation(roundTripMs = 60).apply {
        runStream(durationMs = 6000, BITRATE_KBPS)
        lossRatio = 1.0
        runStream(outageMs, BITRATE_KBPS)
        lossRatio = 0.0
        drainLink()
    }

    private fun SrtSimulation.getSendRatio() = sentBytes.toDouble() / receiver.receivedBytes

    private companion object {
        const val BITRATE_KBPS = 2000
        const val SLOW_LINK_KBPS = 800
        const val MAX_IN_FLIGHT_BYTES = 200_000L
    }
}
