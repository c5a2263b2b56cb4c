package webcast.engine.device

import webcast.support.waitUntil
import java.util.concurrent.LinkedBlockingQueue
import kotlin.test.Test
import kotlin.test.assertEquals

class TimedReaderTest {
    /** A read blocks while this is empty. */
    private val values = LinkedBlockingQueue<String>()

    @Test
    fun `returns the value of a read that finishes in time`() {
        values.put("current")
        assertEquals("current", TimedReader("initial", timeoutMs = 30_000, values::take).getValue())
    }

    @Test
    fun `returns the initial value while the first read is blocked`() {
        assertEquals("initial", TimedReader("initial", timeoutMs = 1, values::take).getValue())
    }

    @Test
    fun `keeps the value of a read that finishes after its timeout`() {
        val reader = TimedReader("initial", timeoutMs = 1, values::take)
        reader.getValue()
        values.put("late")
        waitUntil("getValue returns the late value") { reader.getValue() == "late" }
    }
}
