package webcast.engine.device

import org.junit.jupiter.api.assertDoesNotThrow
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFails

class WatchdogTest {
    private var timeMs = 100_000L
    private val watchdog = Watchdog("Camera") { timeMs }

    @Test
    fun `fails a component that never gives output`() {
        timeMs += 5001
        assertEquals("Camera gave no output for 5000 ms", assertFails(watchdog::checkHealth).message)
    }

    @Test
    fun `measures the timeout from the last output`() {
        timeMs += 4000
        watchdog.markOutput()
        timeMs += 4000
        assertDoesNotThrow(watchdog::checkHealth)
    }

    @Test
    fun `keeps the first exception of a callback for the health check`() {
        watchdog.runGuarded { throw IOException("first") }
        watchdog.runGuarded { throw IOException("second") }
        assertEquals("first", assertFails(watchdog::checkHealth).cause?.message)
    }
}
