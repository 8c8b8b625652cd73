package media

import "path"

// contentTypeByExtension lists what a signed link may serve as. It has no type that a browser
// runs, such as HTML or SVG.
var contentTypeByExtension = map[string]string{
	".pdf":  "application/pdf",
	".png":  "image/png",
	".jpg":  "image/jpeg",
	".mp3":  "audio/mpeg",
	".zip":  "application/zip",
	".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
	".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	".m3u8": "application/vnd.apple.mpegurl",
	".ts":   "video/mp2t",
	".m4s":  "video/iso.segment",
	".mp4":  "video/mp4",
}

// GetContentType returns the type with which a signed link serves the file name.
func GetContentType(name string) string {
	if contentType, ok := contentTypeByExtension[path.Ext(name)]; ok {
		return contentType
	}
	return "application/octet-stream"
}
