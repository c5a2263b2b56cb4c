package webcast.engine.srt

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.IntRange
import net.jqwik.api.constraints.LongRange
import net.jqwik.api.constraints.Size
import javax.crypto.Cipher
import javax.crypto.spec.SecretKeySpec
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

class WireFormatTest {
    @Property(seed = "1")
    fun `a sequence number maps back to its index across any number of wraps`(
        @ForAll @IntRange(min = 0) initialSequenceNumber: Int,
        @ForAll @LongRange(min = 0, max = 1L shl 40) referenceIndex: Long,
        @ForAll @IntRange(min = -1_000_000, max = 1_000_000) offset: Int,
    ) {
        val sequenceSpace = SequenceSpace(initialSequenceNumber)
        val index = referenceIndex + offset

        assertEquals(index, sequenceSpace.getIndex(sequenceSpace.getSequenceNumber(index), referenceIndex))
    }

    @Property(tries = 100, seed = "2")
    fun `key wrap agrees with the JDK`(
        @ForAll @Size(16) wrappingKeyBytes: ByteArray,
        @ForAll @IntRange(min = 2, max = 8) blockCount: Int,
    ) {
        val wrappingKey = SecretKeySpec(wrappingKeyBytes, "AES")
        val key = Random(blockCount).nextBytes(blockCount * Long.SIZE_BYTES)
        val jdkCipher = Cipher.getInstance("AESWrap").apply { init(Cipher.WRAP_MODE, wrappingKey) }

        assertContentEquals(jdkCipher.wrap(SecretKeySpec(key, "AES")), wrapKey(key, wrappingKey))
    }
}
