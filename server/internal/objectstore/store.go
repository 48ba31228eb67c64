// Package objectstore keeps files in one bucket of an S3-compatible service.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// A user waits on every call, so these limits are far below the SDK's defaults.
const (
	dialTimeout           = 2 * time.Second
	responseHeaderTimeout = 5 * time.Second
	transferTimeout       = 60 * time.Second
	maxAttemptCount       = 2
	maxBackoff            = 100 * time.Millisecond
)

// ErrNotFound is returned by Get for a key that has no object.
var ErrNotFound = errors.New("object not found")

// Config locates the bucket. An empty Endpoint selects Amazon S3.
type Config struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Store reads and writes objects. It is safe for concurrent use.
type Store struct {
	client *s3.Client
	bucket string
}

// New returns a Store without connecting.
func New(config Config) *Store {
	options := s3.Options{
		Region:      config.Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		HTTPClient: awshttp.NewBuildableClient().
			WithTimeout(transferTimeout).
			WithDialerOptions(func(dialer *net.Dialer) { dialer.Timeout = dialTimeout }).
			WithTransportOptions(func(transport *http.Transport) {
				transport.ResponseHeaderTimeout = responseHeaderTimeout
			}),
		Retryer: retry.NewStandard(func(options *retry.StandardOptions) {
			options.MaxAttempts = maxAttemptCount
			options.MaxBackoff = maxBackoff
		}),
		// Several S3-compatible services reject the SDK's optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = aws.String(config.Endpoint)
		options.UsePathStyle = true
	}
	return &Store{client: s3.New(options), bucket: config.Bucket}
}

// Put creates or replaces the object at key.
func (s *Store) Put(ctx context.Context, key, contentType string, body []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.bucket,
		Key:         &key,
		ContentType: &contentType,
		Body:        bytes.NewReader(body),
	})
	if err != nil {
		return fmt.Errorf("objectstore: put %q: %w", key, err)
	}
	return nil
}

// Get streams the object at key. The caller closes body.
func (s *Store) Get(ctx context.Context, key string) (body io.ReadCloser, size int64, err error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if errors.As(err, new(*types.NoSuchKey)) {
		err = ErrNotFound
	}
	if err != nil {
		return nil, 0, fmt.Errorf("objectstore: get %q: %w", key, err)
	}
	return output.Body, aws.ToInt64(output.ContentLength), nil
}

// Delete removes the object at key. It succeeds if there is none.
func (s *Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("objectstore: delete %q: %w", key, err)
	}
	return nil
}
