package webcast.engine.uplink

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.StringLength
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

class RedactionTest {
    @Property(seed = "1", tries = 300)
    fun `no secret survives, wherever it stands`(
        @ForAll @StringLength(max = 50) prefix: String,
        @ForAll @StringLength(min = 4, max = 50) secret: String,
    ) {
        assertFalse(secret in redactSecrets("$prefix$secret and $secret$secret", listOf(secret)))
    }

    @Test
    fun `percent-encoded forms are redacted in either case`() {
        assertEquals("[redacted], [redacted]", redactSecrets("p%40ss%20%c3%a9, p%40ss+%C3%A9", listOf("p@ss é")))
    }

    @Test
    fun `a secret that the server has truncated is redacted`() {
        assertEquals(
            "Unknown key [redacted]...",
            redactSecrets("Unknown key 0123456789...", listOf("0123456789abcdef")),
        )
    }

    @Test
    fun `overlapping secrets leave no part of either`() {
        assertEquals("<[redacted]>", redactSecrets("<abcdef>", listOf("abcd", "cdef")))
    }

    @Test
    fun `an empty secret changes nothing`() {
        assertEquals("Already publishing", redactSecrets("Already publishing", listOf("")))
    }

    @Test
    fun `long text becomes one bounded line`() {
        assertEquals("a ".repeat(150), redactSecrets("a\n".repeat(30_000), emptyList()))
    }
}
