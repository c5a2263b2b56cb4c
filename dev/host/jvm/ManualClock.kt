package webcast.host

import webcast.engine.Cancellable
import webcast.engine.Clock
import java.util.PriorityQueue

/** A session clock that moves only when told to, so that its owner can run it at any speed. */
class ManualClock(monotonicUs: Long = 0, wallTimeMs: Long = 0) : Clock {
    private class Task(val dueUs: Long, val action: () -> Unit)

    private val tasks = PriorityQueue<Task>(compareBy { it.dueUs })

    @Volatile
    override var monotonicUs: Long = monotonicUs
        private set

    /** Wall time minus monotonic time. Assigning it is a change of the device clock. */
    @Volatile
    var wallOffsetMs: Long = wallTimeMs - monotonicMs

    override val wallTimeMs: Long get() = monotonicMs + wallOffsetMs

    override fun scheduleTask(delayMs: Long, task: () -> Unit): Cancellable {
        val scheduled = Task(monotonicUs + delayMs * 1000, task)
        synchronized(tasks) { tasks.add(scheduled) }
        return Cancellable { synchronized(tasks) { tasks.remove(scheduled) } }
    }

    /** Runs the tasks due by [targetUs] on the calling thread, each at its due time. Never moves backward. */
    fun advanceTo(targetUs: Long) {
        while (true) {
            val task = pollDueTask(targetUs) ?: break
            monotonicUs = maxOf(monotonicUs, task.dueUs)
            task.action()
        }
        monotonicUs = maxOf(monotonicUs, targetUs)
    }

    private fun pollDueTask(targetUs: Long): Task? = synchronized(tasks) {
        if (tasks.isNotEmpty() && tasks.peek().dueUs <= targetUs) tasks.poll() else null
    }
}
