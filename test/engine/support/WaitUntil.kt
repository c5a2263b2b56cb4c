package webcast.support

import kotlin.test.fail

/** Polls [condition] in real time, and fails the test after [timeoutMs]. */
fun waitUntil(description: String, timeoutMs: Long = 20_000, condition: () -> Boolean) {
    val deadlineNs = System.nanoTime() + timeoutMs * 1_000_000
    while (!condition()) {
        if (System.nanoTime() > deadlineNs) fail("Timed out after $timeoutMs ms waiting until $description")
        Thread.sleep(2)
    }
}
