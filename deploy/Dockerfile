# The build context is backend/: docker build -f deploy/Dockerfile backend
FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /out/fivestack ./cmd/fivestack

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/fivestack /fivestack
EXPOSE 8080
ENTRYPOINT ["/fivestack"]
CMD ["serve"]
