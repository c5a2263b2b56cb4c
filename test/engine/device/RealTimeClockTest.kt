package webcast.engine.device

import java.util.concurrent.LinkedBlockingQueue
import java.util.concurrent.TimeUnit
import kotlin.test.Test
import kotlin.test.assertEquals

class RealTimeClockTest {
    private val clock = RealTimeClock { 7_000_000_000 }
    private val completedTasks = LinkedBlockingQueue<String>()

    @Test
    fun `reads monotonic time from its source`() {
        assertEquals(7000L, clock.readClock()["monotonicMs"])
    }

    @Test
    fun `runs only the tasks that were not cancelled`() {
        // Scheduling from the clock's thread keeps the first task from starting before its cancellation.
        clock.scheduleTask(0) {
            clock.scheduleTask(0) { completedTasks += "cancelled" }.cancel()
            clock.scheduleTask(10) { completedTasks += "scheduled" }
        }
        assertEquals("scheduled", completedTasks.poll(30, TimeUnit.SECONDS))
    }
}
