package ffmpeg

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"syscall"
)

// SegmentNameFormat formats a segment's number as its file name.
const SegmentNameFormat = "%d.ts"

// packetBytes is the size of an MPEG-TS packet.
const packetBytes = 188

// Every segment has the same picture size, frame rate and sample rate, so that the segments of a
// class can be joined without re-encoding. There is a key frame every 1.52 seconds, and a cut at each.
var encodingArguments = strings.Fields(`
	-map 0:v:0 -map 0:a:0
	-vf fps=25:start_time=0,scale=1280:720:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=1280:720:-1:-1,setsar=1,format=yuv420p
	-c:v libx264 -preset superfast -tune zerolatency -profile:v main -crf 25 -maxrate 1500k -bufsize 1500k
	-g 38 -sc_threshold 0
	-af aresample=48000:async=1:first_pts=0 -c:a aac -aac_coder fast -ac 1 -b:a 64k
	-f segment -segment_time 0.5 -segment_format mpegts -individual_header_trailer 0
	-segment_list pipe:1 -segment_list_type csv`)

// Output says where an encoder writes MPEG-TS segments.
type Output struct {
	Directory   string
	FirstNumber int
	// StartSeconds is the timestamp of the first segment.
	StartSeconds float64
	// OnSegment is called for each complete segment, in order. Its error stops the encoder.
	OnSegment func(durationSeconds float64) error
}

// EncodeStream encodes the WebM that feed writes, as it arrives. The context that feed receives
// is cancelled when ffmpeg exits.
func EncodeStream(ctx context.Context, feed func(context.Context, io.Writer) error, output Output) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	// The default analysis would hold back the first 5 seconds, and each extra decoder thread one frame.
	encoder := newEncoder(ctx, output,
		"-protocol_whitelist", "pipe", "-analyzeduration", "100000", "-fpsprobesize", "0", "-threads", "1", "-i", "pipe:0")
	stdin, err := encoder.StdinPipe()
	if err != nil {
		return err
	}
	feedErr := make(chan error, 1)
	go func() {
		feedErr <- feed(ctx, stdin)
		_ = stdin.Close() // Fails only when ffmpeg has exited, which runEncoder reports.
	}()
	err = runEncoder(encoder, output)
	cancel()
	return errors.Join(err, <-feedErr)
}

// EncodeFile encodes a complete WebM file from skipSeconds to its end.
func EncodeFile(ctx context.Context, path string, skipSeconds float64, output Output) error {
	input := []string{"-protocol_whitelist", "file", "-i", "file:" + path}
	if skipSeconds > 0 {
		input = append([]string{"-ss", formatSeconds(skipSeconds)}, input...)
	}
	return runEncoder(newEncoder(ctx, output, input...), output)
}

func newEncoder(ctx context.Context, output Output, input ...string) process {
	encoder := newProcess(ctx, "ffmpeg", slices.Concat([]string{"-nostdin", "-f", "matroska"}, input, encodingArguments, []string{
		// Without flush_packets, a segment is listed before its last bytes are written.
		"-segment_format_options", "flush_packets=1:output_ts_offset=" + formatSeconds(output.StartSeconds),
		"-segment_start_number", strconv.Itoa(output.FirstNumber), SegmentNameFormat,
	})...)
	encoder.Dir = output.Directory
	return encoder
}

func runEncoder(encoder process, output Output) error {
	segmentList, err := encoder.StdoutPipe()
	if err != nil {
		return err
	}
	if err := encoder.Start(); err != nil {
		return err
	}
	if err := reportSegments(segmentList, output); err != nil {
		return errors.Join(err, encoder.Cancel(), encoder.Wait())
	}
	return encoder.describeError(encoder.Wait())
}

func reportSegments(segmentList io.Reader, output Output) error {
	lines := bufio.NewScanner(segmentList)
	for lines.Scan() {
		number, durationSeconds, err := parseSegmentLine(lines.Text())
		if err != nil {
			return err
		}
		// An input without frames yields one empty segment.
		if durationSeconds == 0 {
			continue
		}
		if err := checkSegment(filepath.Join(output.Directory, fmt.Sprintf(SegmentNameFormat, number))); err != nil {
			return err
		}
		if err := output.OnSegment(durationSeconds); err != nil {
			return err
		}
	}
	return lines.Err()
}

// parseSegmentLine reads "name,start,end". The duration is finite, and 0 unless end is after start.
func parseSegmentLine(line string) (number int, durationSeconds float64, err error) {
	var startSeconds, endSeconds float64
	if _, err := fmt.Sscanf(line, SegmentNameFormat+",%f,%f", &number, &startSeconds, &endSeconds); err != nil {
		return 0, 0, fmt.Errorf("parse the segment list line %q: %w", line, err)
	}
	durationSeconds = endSeconds - startSeconds
	if math.IsNaN(durationSeconds) || math.IsInf(durationSeconds, 0) {
		return 0, 0, fmt.Errorf("the segment list line %q has no finite duration", line)
	}
	return number, max(0, durationSeconds), nil
}

// checkSegment detects a segment that a full disk cut short, which ffmpeg lists like any other.
func checkSegment(path string) error {
	info, err := os.Stat(path)
	if err == nil && (info.Size() == 0 || info.Size()%packetBytes != 0) {
		return fmt.Errorf("segment %s ends after %d bytes: %w", path, info.Size(), syscall.ENOSPC)
	}
	return err
}

func formatSeconds(seconds float64) string {
	return strconv.FormatFloat(seconds, 'f', 3, 64)
}
