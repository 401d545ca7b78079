from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portfolio_brief.accounts.authentication import get_request_user
from portfolio_brief.reviews.selectors import get_latest_review, get_update_due_time
from portfolio_brief.reviews.serializers import ReviewStatusSerializer


class ReviewView(APIView):
    @extend_schema(operation_id="getReview", tags=["review"], responses=ReviewStatusSerializer)
    def get(self, request: Request) -> Response:
        user_id = get_request_user(request).pk
        # In this order, a run that finishes between the reads cannot look like "no review".
        update_due_at = get_update_due_time(user_id)
        review_status = {"review": get_latest_review(user_id), "update_due_at": update_due_at}
        return Response(ReviewStatusSerializer(review_status).data)
