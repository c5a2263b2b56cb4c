package webcast.engine.device

import kotlin.test.Test
import kotlin.test.assertEquals

class ApiLevelRulesTest {
    private val filterUnknown = 0
    private val filterAll = 1
    private val filterPriority = 2

    private fun listPromptingApiLevels(name: String) = (29..36).filter { getManifestPermissions(name, it).isNotEmpty() }

    @Test
    fun `restores the user's own filter up to Android 14`() {
        assertEquals(filterPriority, selectRestoreFilter(filterPriority, apiLevel = 34))
    }

    @Test
    fun `turns the app's rule off from Android 15`() {
        assertEquals(filterAll, selectRestoreFilter(filterPriority, apiLevel = 35))
    }

    @Test
    fun `never restores the unknown filter, which Android rejects`() {
        assertEquals(filterAll, selectRestoreFilter(filterUnknown, apiLevel = 29))
    }

    @Test
    fun `asks for storage access only on Android 10`() {
        assertEquals(listOf(29), listPromptingApiLevels("storage"))
    }

    @Test
    fun `asks for notifications from Android 13`() {
        assertEquals(listOf(33, 34, 35, 36), listPromptingApiLevels("notifications"))
    }
}
