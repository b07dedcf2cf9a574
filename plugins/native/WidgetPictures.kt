package APP_PACKAGE

import android.content.Intent
import android.content.pm.ApplicationInfo
import android.content.pm.PackageManager
import android.net.Uri
import android.os.Binder
import android.os.ParcelFileDescriptor
import android.os.Process
import com.reactnativeandroidwidget.RNWidgetImageProvider
import java.io.FileNotFoundException

/**
 * The widget reaches the home screen as a picture, which its library hands to any app that asks.
 * The picture holds names, so this hands it only to the home screen and the system.
 */
class WidgetPictures : RNWidgetImageProvider() {
  override fun openFile(uri: Uri, mode: String): ParcelFileDescriptor? {
    if (!mayShowWidgets()) throw FileNotFoundException("Only the home screen can read this.")
    return super.openFile(uri, mode)
  }

  private fun mayShowWidgets(): Boolean {
    val uid = Binder.getCallingUid()
    if (uid == Process.myUid() || uid == Process.SYSTEM_UID) return true
    val packages = context?.packageManager ?: return false
    val caller = callingPackage ?: return false

    val home = Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME)
    val launcher = packages.resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY)
    if (caller == launcher?.activityInfo?.packageName) return true
    return runCatching { packages.getApplicationInfo(caller, 0).flags }
      .map { (it and ApplicationInfo.FLAG_SYSTEM) != 0 }
      .getOrDefault(false)
  }
}
