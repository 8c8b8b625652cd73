package ffmpeg

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"os"
	"slices"
)

// fileInputArguments allow self-contained containers only: no playlists and no concat lists.
var fileInputArguments = []string{"-protocol_whitelist", "file", "-format_whitelist", "mov,matroska,flv,avi,mpegts"}

// Stream describes one stream of a file.
type Stream struct {
	Type        string `json:"codec_type"`
	Codec       string `json:"codec_name"`
	PixelFormat string `json:"pix_fmt"`
	Disposition struct {
		AttachedPicture int `json:"attached_pic"`
	}
}

// FileInfo describes a file. Video and Audio are its first stream of each type, or zero.
type FileInfo struct {
	Video           Stream
	Audio           Stream
	DurationSeconds float64
}

// ProbeFile reads the description of a file.
func ProbeFile(ctx context.Context, path string) (FileInfo, error) {
	prober := newProcess(ctx, "ffprobe", slices.Concat(fileInputArguments, []string{
		"-of", "json", "-show_entries", "stream=codec_type,codec_name,pix_fmt:stream_disposition=attached_pic:format=duration", "file:" + path,
	})...)
	output, err := prober.Output()
	if err != nil {
		return FileInfo{}, prober.describeError(err)
	}
	var report struct {
		Streams []Stream
		Format  struct {
			Duration float64 `json:",string"`
		}
	}
	if err := json.Unmarshal(output, &report); err != nil {
		return FileInfo{}, err
	}
	info := FileInfo{DurationSeconds: report.Format.Duration}
	for _, stream := range slices.Backward(report.Streams) {
		if stream.Type == "video" && stream.Disposition.AttachedPicture == 0 {
			info.Video = stream
		}
		if stream.Type == "audio" {
			info.Audio = stream
		}
	}
	return info, nil
}

// RemuxSegments copies concatenated MPEG-TS segments into a faststart MP4.
func RemuxSegments(ctx context.Context, segments io.Reader, outputPath string) error {
	remuxer := newRemuxer(ctx, []string{"-protocol_whitelist", "pipe", "-f", "mpegts", "-i", "pipe:0"}, "copy", outputPath)
	remuxer.Stdin = segments
	return runRemuxer(remuxer, outputPath)
}

// RemuxFile copies a file's video into a faststart MP4. Audio other than AAC is converted.
func RemuxFile(ctx context.Context, path string, info FileInfo, outputPath string) error {
	audioCodec := "aac"
	if info.Audio.Codec == "aac" {
		audioCodec = "copy"
	}
	remuxer := newRemuxer(ctx, slices.Concat(fileInputArguments, []string{"-i", "file:" + path}), audioCodec, outputPath)
	return runRemuxer(remuxer, outputPath)
}

func newRemuxer(ctx context.Context, input []string, audioCodec, outputPath string) process {
	return newProcess(ctx, "ffmpeg", slices.Concat([]string{"-nostdin", "-y"}, input, []string{
		"-map", "0:V:0", "-map", "0:a:0?", "-map_metadata", "-1", "-c:v", "copy", "-c:a", audioCodec,
		"-movflags", "+faststart", "-f", "mp4", "file:" + outputPath,
	})...)
}

// runRemuxer returns once the output is on disk, because its source is deleted afterwards.
func runRemuxer(remuxer process, outputPath string) error {
	if err := remuxer.describeError(remuxer.Run()); err != nil {
		return err
	}
	output, err := os.OpenFile(outputPath, os.O_WRONLY, 0)
	if err != nil {
		return err
	}
	return errors.Join(output.Sync(), output.Close())
}
