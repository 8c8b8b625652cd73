package live

import (
	"context"
	"errors"
	"io"
	"os"
	"slices"

	"gorm.io/gorm"

	"ashore/internal/live/ffmpeg"
	"ashore/internal/media"
)

// maxEncoderFailures is how often ffmpeg may fail on a recording or a replay before the pipeline
// skips it.
const maxEncoderFailures = 3

// encodeRecording encodes an open recording as it arrives, or the rest of a closed one.
func (p *pipeline) encodeRecording(ctx context.Context, source recording) error {
	output, err := p.prepareOutput(source)
	if err != nil {
		return err
	}
	p.runningEncoderCount.Add(1)
	if source.IsClosed {
		err = ffmpeg.EncodeFile(ctx, p.getRecordingPath(source), source.EncodedSeconds, output)
	} else {
		err = ffmpeg.EncodeStream(ctx, func(ctx context.Context, stdin io.Writer) error { return p.feedEncoder(ctx, source, stdin) }, output)
	}
	p.runningEncoderCount.Add(-1)
	if err == nil {
		return p.db.Model(&source).Update("is_encoded", true).Error
	}
	if ctx.Err() != nil {
		return err
	}

	p.encoderFailureCount.Add(1)
	if !media.IsDiskFull(err) {
		source.FailureCount++
	}
	source.IsInterrupted, source.IsEncoded = true, source.FailureCount >= maxEncoderFailures
	return errors.Join(err, p.db.Select("failure_count", "is_interrupted", "is_encoded").Updates(&source).Error)
}

// feedEncoder writes the acknowledged bytes of a recording to stdin until the recording is closed.
func (p *pipeline) feedEncoder(ctx context.Context, source recording, stdin io.Writer) error {
	file, err := os.Open(p.getRecordingPath(source))
	if err != nil {
		return err
	}
	defer file.Close()
	for writtenByteCount := int64(0); ; {
		if _, err := io.CopyN(stdin, file, source.ByteCount-writtenByteCount); err != nil || source.IsClosed {
			return err
		}
		writtenByteCount = source.ByteCount
		if err := p.waitForChange(ctx); err != nil {
			return err
		}
		if err := p.db.Take(&source).Error; err != nil {
			return err
		}
	}
}

// prepareOutput continues the numbers and timestamps of the session's last segment.
func (p *pipeline) prepareOutput(source recording) (ffmpeg.Output, error) {
	latest, err := p.listLatestSegments()
	if err != nil {
		return ffmpeg.Output{}, err
	}
	next := segment{SessionID: p.sessionID}
	if len(latest) > 0 {
		next = latest[len(latest)-1].getSuccessor()
		next.RunNumber++
	}
	return ffmpeg.Output{
		Directory:    p.getPath(p.sessionID, streamDirectory),
		FirstNumber:  next.Number,
		StartSeconds: next.StartSeconds,
		OnSegment: func(durationSeconds float64) error {
			next.DurationSeconds = durationSeconds
			if err := p.storeSegment(source, next); err != nil {
				return err
			}
			next = next.getSuccessor()
			return p.writePlaylist(false)
		},
	}, nil
}

func (s segment) getSuccessor() segment {
	return segment{SessionID: s.SessionID, Number: s.Number + 1, RunNumber: s.RunNumber, StartSeconds: s.StartSeconds + s.DurationSeconds}
}

func (p *pipeline) storeSegment(source recording, encoded segment) error {
	return p.db.Transaction(func(tx *gorm.DB) error {
		// The broadcast is locked before the recording, as in StoreChunk.
		if err := tx.Model(&broadcast{SessionID: p.sessionID}).Update("problem", "").Error; err != nil {
			return err
		}
		if err := tx.Create(&encoded).Error; err != nil {
			return err
		}
		return tx.Model(&source).Update("encoded_seconds", gorm.Expr("encoded_seconds + ?", encoded.DurationSeconds)).Error
	})
}

func (p *pipeline) listLatestSegments() ([]segment, error) {
	var latest []segment
	err := p.db.Order("number DESC").Limit(playlistSegmentCount).Find(&latest, "session_id = ?", p.sessionID).Error
	slices.Reverse(latest)
	return latest, err
}

func (p *pipeline) writePlaylist(isEnded bool) error {
	latest, err := p.listLatestSegments()
	if err != nil || len(latest) < minPlaylistSegmentCount {
		return err
	}
	// Store.WriteFile would delay every viewer by an fsync, and the next segment rewrites the file.
	path := p.getPath(p.sessionID, playlistFile)
	if err := os.WriteFile(path+".tmp", []byte(formatPlaylist(latest, isEnded)), fileMode); err != nil {
		return err
	}
	return os.Rename(path+".tmp", path)
}
