package webcast.engine.device

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import webcast.engine.device.NetworkType.CELLULAR
import webcast.engine.device.NetworkType.NONE
import webcast.engine.device.NetworkType.WIFI
import kotlin.test.BeforeTest
import kotlin.test.Test
import kotlin.test.assertEquals

class NetworkTest {
    private val changes = ArrayList<NetworkType>()
    private val filter = NetworkChangeFilter { changes += it }

    @BeforeTest
    fun connectToWifi() {
        filter.updateNetwork(handle = 1, WIFI, isValidated = false)
        changes.clear()
    }

    @Test
    fun `ignores a change of signal`() {
        filter.updateNetwork(handle = 1, WIFI, isValidated = false)
        assertEquals(emptyList(), changes)
    }

    @Test
    fun `reports a new network that Android has not validated`() {
        filter.updateNetwork(handle = 2, WIFI, isValidated = false)
        assertEquals(listOf(WIFI), changes)
    }

    @Test
    fun `reports validation once`() {
        repeat(2) { filter.updateNetwork(handle = 1, WIFI, isValidated = true) }
        assertEquals(listOf(WIFI), changes)
    }

    @Test
    fun `reports a change of transport under a VPN`() {
        filter.updateNetwork(handle = 1, CELLULAR, isValidated = false)
        assertEquals(listOf(CELLULAR), changes)
    }

    @Test
    fun `reports the loss of the default network`() {
        filter.removeNetwork(handle = 1)
        assertEquals(listOf(NONE), changes)
    }

    @Test
    fun `ignores the loss of a replaced network`() {
        filter.updateNetwork(handle = 2, CELLULAR, isValidated = true)
        filter.removeNetwork(handle = 1)
        assertEquals(CELLULAR, filter.type)
    }

    @ParameterizedTest
    @CsvSource(
        "WIFI, -127, 0", "WIFI, -89, 0", "WIFI, -88, 1", "WIFI, -70, 2", "WIFI, -56, 3", "WIFI, -30, 4",
        "CELLULAR, 3, 3", "CELLULAR, 5, 4", "ETHERNET, 0, 4", "NONE, 4, 0",
    )
    fun `converts a signal reading to bars`(type: NetworkType, reading: Int, expectedBars: Int) {
        assertEquals(expectedBars, getSignalBars(type, { reading }, { reading }))
    }
}
