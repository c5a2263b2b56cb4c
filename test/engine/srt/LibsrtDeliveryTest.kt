package webcast.engine.srt

import okio.Buffer
import okio.ByteString
import org.junit.jupiter.api.Timeout
import org.junit.jupiter.api.io.TempDir
import webcast.engine.mpegts.muxInBatches
import webcast.support.TestClip
import java.io.File
import java.util.concurrent.ConcurrentHashMap
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

/** Each test sends 2 Mbps through 5% loss and a 200 ms round trip, and compares every byte that libsrt delivers. */
@Timeout(60)
class LibsrtDeliveryTest {
    @TempDir
    lateinit var directory: File

    @Test
    fun `a default listener receives every byte`() {
        assertCompleteDelivery { port -> SrtOptions(port, "", null, LATENCY_MS) }
    }

    @Test
    fun `delivery continues across the wrap of the timestamp and of the sequence number`() {
        assertCompleteDelivery("-passphrase", PASSPHRASE) { port ->
            SrtOptions(
                port = port,
                streamId = "",
                passphrase = PASSPHRASE,
                latencyMs = LATENCY_MS,
                initialSequenceNumber = SEQUENCE_NUMBER_MASK - 300,
                initialTimestampUs = (1L shl 32) - 2_000_000,
            )
        }
    }

    @Test
    fun `frequent key renewal loses nothing when the first announcement of each key is lost`() {
        val announcements = ConcurrentHashMap.newKeySet<ByteString>()
        val isFirstAnnouncement = { datagram: ByteArray ->
            val packet = decodeControlPacket(Buffer().write(datagram))
            packet?.type == ControlType.KEY_MATERIAL_REQUEST && announcements.add(packet.body)
        }

        assertCompleteDelivery("-passphrase", PASSPHRASE, shouldDrop = isFirstAnnouncement) { port ->
            SrtOptions(port, "", PASSPHRASE, LATENCY_MS, keyRefreshPacketCount = 20)
        }

        assertTrue(announcements.size >= 3, "Only ${announcements.size} keys were announced")
    }

    private fun assertCompleteDelivery(
        vararg listenerOptions: String,
        shouldDrop: (ByteArray) -> Boolean = { false },
        createOptions: (port: Int) -> SrtOptions,
    ) {
        val clip = TestClip(bitrateKbps = 2000)
        val frames = clip.createFrames(durationMs = 4000)
        val received = FfmpegListener(directory, *listenerOptions).use { listener ->
            UdpRelay(listener.port, roundTripMs = 200, lossRatio = 0.05, shouldDrop).use { relay ->
                publishFrames(createOptions(relay.port), clip, frames)
                listener.waitForOutput().readBytes()
            }
        }
        val expected = muxInBatches(frames)
        assertEquals(expected.size, received.size)
        assertTrue(expected.contentEquals(received), "The received bytes differ from those sent")
    }

    private companion object {
        const val LATENCY_MS = 1500
        const val PASSPHRASE = "correct passphrase"
    }
}
