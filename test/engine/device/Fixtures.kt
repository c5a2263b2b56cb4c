package webcast.engine.device

import webcast.engine.Parameters

val HD = PixelSize(1280, 720)

private val BOX_FIELDS =
    mapOf("x" to 16, "y" to 656, "height" to 48, "padding" to 12, "fontSize" to 28, "maxTextWidth" to 280)

val TIMESTAMP_BOX = OverlayBox(Parameters(BOX_FIELDS))

fun createCaptureConfig(streamingEnabled: Boolean) = CaptureConfig(
    Parameters(
        mapOf(
            "cameraSettings" to mapOf("camera" to "rear", "torchOn" to false, "antiFlicker" to "auto"),
            "width" to HD.width,
            "height" to HD.height,
            "frameRate" to 30,
            "keyFrameIntervalSec" to 2,
            "videoBitrateKbps" to 2000,
            "audioBitrateKbps" to 64,
            "streamingEnabled" to streamingEnabled,
            "overlay" to mapOf("timestampBox" to BOX_FIELDS, "electionBox" to BOX_FIELDS, "electionLine" to null),
        ),
    ),
)

open class FakeComponent : Component {
    var hasFailed = false
    var isClosed = false

    override fun checkHealth() = check(!hasFailed)

    override fun close() {
        isClosed = true
    }
}
