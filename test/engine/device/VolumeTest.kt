package webcast.engine.device

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals

class VolumeTest {
    @Test
    fun `derives a card's directories from the app's media directory`() {
        val expected = mapOf(
            "target" to "sd",
            "publicDirectory" to "/storage/1A2B-3C4D/Documents/Election Webcast/Recordings",
            "appDirectory" to "/storage/1A2B-3C4D/Android/media/app/Recordings",
            "freeBytes" to 5L,
        )
        assertEquals(expected, Volume("/storage/1A2B-3C4D/Android/media/app", isPrimary = false, freeBytes = 5).toMap())
    }

    @Test
    fun `reports the primary volume as internal`() {
        val volume = Volume("/storage/emulated/0/Android/media/app", isPrimary = true, freeBytes = 5)
        assertEquals("internal", volume.toMap()["target"])
    }

    @ParameterizedTest
    @CsvSource(
        "/storage/emulated/0/Documents/Election Webcast, primary:Documents/Election Webcast",
        "/storage/emulated/10/Documents, primary:Documents",
        "/storage/1A2B-3C4D/Android/media/app, 1A2B-3C4D:Android/media/app",
        "/data/user/0/app/files,",
    )
    fun `converts a path to a document id`(path: String, expectedId: String?) {
        assertEquals(expectedId, getDocumentId(path))
    }

    @ParameterizedTest
    @CsvSource(
        "/storage/1A2B-3C4D/Documents/a.mp4, true",
        "/storage/emulated/0/Documents/a.mp4, false",
        "/data/user/0/app/files/a.mp4, false",
    )
    fun `only a file on a card is on a removable volume`(path: String, expected: Boolean) {
        assertEquals(expected, isOnRemovableVolume(File(path)))
    }
}
