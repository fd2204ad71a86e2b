// Expo writes these into .strings files unescaped: no straight double quotes, no backslashes.
const en = {
  NSLocationWhenInUseUsageDescription:
    "Amblet uses your location to draw your route from the start of an outing to its end, even while the screen is locked.",
  NSPhotoLibraryUsageDescription:
    "Amblet reads when and where your photos were taken to map your outing and make its card.",
  NSPhotoLibraryAddUsageDescription: "Amblet saves the cards you choose to your photo library.",
  // Never shown, but the App Store refuses a build that links expo-location without it.
  NSMotionUsageDescription:
    "Amblet records routes by location alone, and does not read your motion activity.",
};

export const permissionTexts = {
  en,
  "zh-Hans": {
    NSLocationWhenInUseUsageDescription:
      "从漫步开始到结束，Amblet 会使用你的位置来绘制路线，锁屏时也会继续记录。",
    NSPhotoLibraryUsageDescription: "Amblet 会读取照片的拍摄时间和地点，用来绘制路线并制作卡片。",
    NSPhotoLibraryAddUsageDescription: "Amblet 会将你选择的卡片保存到相册。",
    NSMotionUsageDescription: "Amblet 仅通过定位记录路线，不会读取你的运动数据。",
  },
  "zh-Hant": {
    NSLocationWhenInUseUsageDescription:
      "從散步開始到結束，Amblet 會取用你的位置來繪製路線，螢幕鎖定時也會持續記錄。",
    NSPhotoLibraryUsageDescription: "Amblet 會讀取照片的拍攝時間與地點，用來繪製路線並製作卡片。",
    NSPhotoLibraryAddUsageDescription: "Amblet 會將你選取的卡片儲存到照片圖庫。",
    NSMotionUsageDescription: "Amblet 只透過定位記錄路線，不會取用你的運動資料。",
  },
  ja: {
    NSLocationWhenInUseUsageDescription:
      "おでかけの開始から終了まで、ルートを描くために位置情報を使用します。画面のロック中も記録を続けます。",
    NSPhotoLibraryUsageDescription:
      "おでかけのルートとカードを作るために、写真の撮影日時と場所を読み取ります。",
    NSPhotoLibraryAddUsageDescription: "選んだカードを写真ライブラリに保存します。",
    NSMotionUsageDescription:
      "ルートの記録には位置情報のみを使用し、モーションデータは読み取りません。",
  },
} satisfies Record<string, typeof en>;
