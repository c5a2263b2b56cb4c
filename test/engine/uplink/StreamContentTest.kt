package webcast.engine.uplink

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFrame
import webcast.engine.rtmp.MessageType
import webcast.engine.rtmp.describeStream
import webcast.engine.rtmp.getFrames
import webcast.engine.rtmp.saveFlv
import webcast.engine.rtmp.startServer
import webcast.support.TestClip
import webcast.support.getDecodeErrors
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals

internal class StreamContentTest : UplinkFixture() {
    @TempDir
    lateinit var directory: File

    private val server = startServer()

    @Test
    fun `five connections in a row start with metadata, both headers and a key frame, and decode`() {
        startFeed()

        repeat(5) {
            connect(server.endpoint)
            waitUntilLive()
        }

        assertEquals(5, server.connections.size)
        for (connection in server.connections) {
            assertEquals(
                listOf("metadata", "video header", "audio header", "key frame"),
                connection.describeStream().take(4),
            )
            assertEquals("", getDecodeErrors(connection.saveFlv(directory)))
        }
    }

    @Test
    fun `three sessions in one process each carry both tracks from time zero`() {
        repeat(3) { index ->
            publishFrames(server.endpoint, TestClip().createFrames(durationMs = 1000, startUs = index * 60_000_000L))
            uplink.endSession()

            for (type in listOf(MessageType.VIDEO, MessageType.AUDIO)) {
                assertEquals(0, server.connections[index].getFrames(type).first().timestampMs)
            }
        }
    }

    @Test
    fun `a change of format sends new headers on the same connection`() {
        val laterFrames = TestClip(
            size = "160x90",
            sampleRate = 44100,
        ).createFrames(durationMs = 2000, startUs = 2_000_000)

        publishFrames(server.endpoint, TestClip().createFrames(durationMs = 2000) + laterFrames)

        val connection = server.connections.single()
        assertEquals(4, connection.describeStream().count { it.endsWith("header") })
        assertEquals("", getDecodeErrors(connection.saveFlv(directory)))
    }

    @Test
    fun `video continues through 30 s without audio, and audio returns in step`() {
        val frames = TestClip().createFrames(durationMs = 34_000).filterNot {
            it is AudioFrame &&
                it.timestampUs in 2_000_000..32_000_000
        }

        publishFrames(server.endpoint, frames)

        val (audio, video) = frames.partition { it is AudioFrame }
        for ((type, track) in mapOf(MessageType.AUDIO to audio, MessageType.VIDEO to video)) {
            assertEquals(
                track.map {
                    it.timestampUs / 1000
                },
                server.connections.single().getFrames(type).map { it.timestampMs },
            )
        }
    }

    @Test
    fun `a track that starts late ends the attempt, and the next one declares both tracks`() {
        val frames = TestClip().createFrames(durationMs = 300_000)
        publishFrames(server.endpoint, TestClip().generateVideo().take(30).toList())

        startFeed(frames.filter { it.timestampUs >= 2_000_000 })
        assertEquals("connectionLost", waitForError()["cause"])
        connect(server.endpoint)
        waitUntilLive()

        assertEquals(listOf("metadata", "video header", "audio header"), server.connections[1].describeStream().take(3))
    }
}
