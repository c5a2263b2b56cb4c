package webcast.engine.device

import webcast.host.ManualClock
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull

class SupervisorTest {
    private val clock = ManualClock()
    private val attemptTimesMs = ArrayList<Long>()
    private val components = ArrayList<FakeComponent>()
    private val failures = ArrayList<Exception>()
    private var isAvailable = true

    private val supervisor = Supervisor(clock, { failures += it }) {
        attemptTimesMs += clock.monotonicMs
        check(isAvailable) { "In use" }
        FakeComponent().also(components::add)
    }

    private fun pollFor(durationMs: Int) = repeat(durationMs / 25) {
        supervisor.pollComponent()
        clock.advanceTo(clock.monotonicUs + 25_000)
    }

    @Test
    fun `opens a healthy component once`() {
        pollFor(60_000)
        assertEquals(listOf(0L), attemptTimesMs)
    }

    @Test
    fun `closes a failed component and opens another`() {
        pollFor(100)
        components.single().hasFailed = true
        pollFor(200)
        assertEquals(listOf(true, false), components.map { it.isClosed })
    }

    @Test
    fun `doubles the retry delay up to 2 s`() {
        isAvailable = false
        pollFor(6000)
        assertEquals(listOf(125L, 250, 500, 1000, 2000, 2000), attemptTimesMs.zipWithNext { a, b -> b - a })
    }

    @Test
    fun `still retries after an hour of failures`() {
        isAvailable = false
        pollFor(3_600_000)
        isAvailable = true
        pollFor(2000)
        assertNotNull(supervisor.component)
    }

    @Test
    fun `reports the cause of a failure`() {
        isAvailable = false
        supervisor.pollComponent()
        assertEquals("In use", failures.single().message)
    }

    @Test
    fun `keeps the failure count while a reopened component is new`() {
        supervisor.failComponent(IllegalStateException())
        pollFor(29_000)
        assertEquals(1, supervisor.failureCount)
    }

    @Test
    fun `resets the failure count after 30 s of health`() {
        supervisor.failComponent(IllegalStateException())
        pollFor(31_000)
        assertEquals(0, supervisor.failureCount)
    }

    @Test
    fun `opens without delay after a close, as for a camera switch`() {
        supervisor.failComponent(IllegalStateException())
        supervisor.close()
        supervisor.pollComponent()
        assertNotNull(supervisor.component)
    }
}
