package webcast.engine.rtmp

import net.jqwik.api.Arbitraries
import net.jqwik.api.Arbitrary
import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.Provide
import okio.ByteString.Companion.decodeHex
import okio.ByteString.Companion.toByteString
import java.net.ProtocolException
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertTrue

class Amf0Test {
    @Test
    fun `values are encoded as the specification gives them`() {
        val bytes = Amf0.encodeValues(
            listOf(1, true, "é", null, mapOf("a" to null), Amf0.EcmaArray(mapOf("a" to null))),
        )

        val expected =
            listOf("003ff0000000000000", "0101", "020002c3a9", "05", "0300016105000009", "080000000100016105000009")
        assertEquals(expected.joinToString(""), bytes.hex())
    }

    @Test
    fun `the types that only servers send are decoded`() {
        val expectedByHex = mapOf(
            "06" to null,
            "070001" to null,
            "080000000000016105000009" to mapOf("a" to null),
            "0a00000002010005" to listOf(false, null),
            "0b3ff00000000000000000" to 1.0,
            "0c0000000161" to "a",
            "1000014300016105000009" to mapOf("a" to null),
        )

        for ((hex, expected) in expectedByHex) assertEquals(listOf(expected), Amf0.decodeValues(hex.decodeHex()), hex)
    }

    @Property(seed = "1", tries = 300)
    fun `any value survives encoding and decoding`(@ForAll("createValues") value: Any) {
        assertEquals(listOf(value), Amf0.decodeValues(Amf0.encodeValues(listOf(value))))
    }

    @Test
    fun `nesting beyond the limit is refused`() {
        val error = assertFailsWith<ProtocolException> { Amf0.decodeValues("03000161".repeat(10_000).decodeHex()) }

        assertEquals("AMF0 nesting depth is over 16", error.message)
    }

    @Test
    fun `a length that exceeds the input is refused without being allocated`() {
        for (hex in listOf("0affffffff05", "0cffffffff61", "02ffff61")) {
            assertFailsWith<ProtocolException>(hex) { Amf0.decodeValues(hex.decodeHex()) }
        }
    }

    @Property(seed = "2", tries = 3000)
    fun `corrupted input decodes or fails with a protocol error`(@ForAll seed: Long) {
        val values = listOf("_result", 1, mapOf("data" to Amf0.EcmaArray(mapOf("version" to "3,5", "on" to true))))
        val bytes = corruptBytes(Amf0.encodeValues(values).toByteArray(), Random(seed))

        val error = runCatching { Amf0.decodeValues(bytes.toByteString()) }.exceptionOrNull()

        assertTrue(error == null || error is ProtocolException, "Failed with $error")
    }

    @Provide
    fun createValues(): Arbitrary<Any> {
        val strings = Arbitraries.strings().ofMaxLength(20)
        val scalars = Arbitraries.oneOf<Any>(strings, Arbitraries.doubles(), Arbitraries.of(true, false))
        return Arbitraries.recursive({
            scalars
        }, { Arbitraries.maps(strings, it).ofMaxSize(3).map<Any> { map -> map } }, 0, 3)
    }
}
