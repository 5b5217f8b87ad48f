"""Together, these bound the memory that sync requests use in one worker."""

# A 500-line document with the longest text in every field is about 1.5 MB.
MAX_PUSH_BODY_BYTES = 2 * 1024 * 1024
MAX_CHANGES_PER_PUSH = 200
MAX_RECORDS_PER_PAGE = 500
# Records plus their lines and charges, in one push result or one page.
MAX_ROWS_PER_REQUEST = 5000
MAX_CONCURRENT_REQUESTS = 3
