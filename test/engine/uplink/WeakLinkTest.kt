package webcast.engine.uplink

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.EnumSource
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class WeakLinkTest {
    @ParameterizedTest
    @EnumSource
    fun `for an hour at 40 percent the server's newest picture is under 4 s old`(kind: SourceKind) {
        val simulation = UplinkSimulation(
            SimulatedLink(capacityKbps = 800),
            SimulatedEncoder(kind),
        ).runFor(durationSec = 3600)

        assertContains(0L..4000L, simulation.getMaxPictureAgeMs())
    }

    @ParameterizedTest
    @EnumSource
    fun `at 40 percent all of the sound and a quarter of the video arrive`(kind: SourceKind) {
        val simulation = UplinkSimulation(
            SimulatedLink(capacityKbps = 800),
            SimulatedEncoder(kind),
        ).runFor(durationSec = 120)

        assertEquals(0, simulation.countAudioGaps())
        assertContains(0.25..1.0, simulation.getVideoShare())
    }

    @Test
    fun `at 400 kbps large key frames cost no sound`() {
        val encoder = SimulatedEncoder(SourceKind.FILE, keyFrameShare = 0.3)

        val simulation = UplinkSimulation(SimulatedLink(capacityKbps = 400), encoder).runFor(durationSec = 300)

        assertEquals(0, simulation.countAudioGaps())
    }

    @Test
    fun `a connection that starts from a very low capacity estimate is at the full rate within 30 s`() {
        val link = SimulatedLink(capacityKbps = 3000, roundTripMs = 600)

        val simulation = UplinkSimulation(link, connectAtMs = 1900, initialCapacityKbps = 30).runFor(durationSec = 30)

        assertEquals(2000, simulation.encoder.bitrateKbps)
    }

    @Test
    fun `on a link too slow even for the sound, the delay stays bounded`() {
        val simulation = UplinkSimulation(SimulatedLink(capacityKbps = 100)).runFor(durationSec = 600)

        assertContains(0L..15_000L, simulation.getMaxAudioDelayMs())
    }

    @Test
    fun `a weak link is reported as congested in every interval`() {
        val simulation = UplinkSimulation(SimulatedLink(capacityKbps = 800))

        repeat(30) { assertTrue(simulation.runFor(durationSec = 2).takeCongestionFlag()) }
    }

    @Property(seed = "1", tries = 40)
    fun `on any changing link, video resumes only at a key frame`(@ForAll seed: Long, @ForAll kind: SourceKind) {
        assertTrue(runChangingLink(Random(seed), kind).getVideoResumptions().all { it.isKeyFrame })
    }

    @Property(seed = "2", tries = 40)
    fun `after any changing link, a clean one is back at the full rate within 30 s`(
        @ForAll seed: Long,
        @ForAll kind: SourceKind,
    ) {
        val simulation = runChangingLink(Random(seed), kind)

        simulation.link.capacityKbps = CLEAN_LINK_KBPS

        assertEquals(2000, simulation.runFor(durationSec = 30).encoder.bitrateKbps)
    }

    private fun runChangingLink(random: Random, kind: SourceKind): UplinkSimulation {
        val link = SimulatedLink(CLEAN_LINK_KBPS, roundTripMs = random.nextInt(600), jitterMs = random.nextInt(100))
        val simulation = UplinkSimulation(link, SimulatedEncoder(kind, keyFrameShare = random.nextDouble(0.03, 0.3)))
        repeat(10) {
            link.capacityKbps = random.nextInt(200, 3000)
            simulation.runFor(durationSec = random.nextInt(1, 20))
        }
        return simulation
    }
}
