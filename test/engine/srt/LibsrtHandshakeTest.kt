package webcast.engine.srt

import org.junit.jupiter.api.Timeout
import org.junit.jupiter.api.io.TempDir
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import org.junit.jupiter.params.provider.ValueSource
import webcast.engine.mpegts.muxInBatches
import webcast.engine.uplink.FailureCause
import webcast.support.TestClip
import webcast.support.splitArguments
import webcast.support.waitUntil
import java.io.File
import kotlin.test.assertContains
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

@Timeout(60)
class LibsrtHandshakeTest {
    @TempDir
    lateinit var directory: File

    @ParameterizedTest
    @ValueSource(strings = ["k", "#!::r=live/key?a=1&b=%2F#c,m=publish", "publish:मतदान केंद्र:pässword"])
    fun `the stream ID arrives byte for byte`(streamId: String) = withListener("-latency 20000") { listener, port ->
        val publisher = openPublisher(SrtOptions(port, streamId, null, LATENCY_MS))

        waitUntil("FFmpeg logs the stream ID") { "accept streamid" in listener.readLog() }
        publisher.close()

        assertContains(listener.readLog(), "accept streamid [$streamId], length ${streamId.toByteArray().size}")
    }

    @ParameterizedTest
    @ValueSource(ints = [24, 32])
    fun `a listener that advertises a longer key decrypts the stream`(keyBytes: Int) {
        withListener("-passphrase right-passphrase -pbkeylen $keyBytes") { listener, port ->
            val clip = TestClip()
            val frames = clip.createFrames(durationMs = 100)

            publishFrames(SrtOptions(port, "", "right-passphrase", LATENCY_MS), clip, frames)

            assertContentEquals(muxInBatches(frames), listener.waitForOutput().readBytes())
        }
    }

    @ParameterizedTest
    @CsvSource(
        "wrong-passphrase, -passphrase right-passphrase",
        "                , -passphrase right-passphrase",
        "extra-passphrase, -enforced_encryption 1",
        "wrong-passphrase, -enforced_encryption 0 -passphrase right-passphrase",
        "extra-passphrase, -enforced_encryption 0",
    )
    fun `a passphrase mismatch is an explicit refusal`(passphrase: String?, listenerOptions: String) {
        withListener(listenerOptions) { _, port ->
            val failure = getOpenFailure(SrtOptions(port, "", passphrase, LATENCY_MS))

            assertEquals(FailureCause.CREDENTIALS_REJECTED, failure.failureCause)
        }
    }

    /** The relay keeps the port open while FFmpeg starts. */
    private fun withListener(options: String, action: (FfmpegListener, port: Int) -> Unit) {
        FfmpegListener(directory, *splitArguments(options)).use { listener ->
            UdpRelay(listener.port).use { relay -> action(listener, relay.port) }
        }
    }

    private companion object {
        const val LATENCY_MS = 500
    }
}
